const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies `source`, relative to the project, to `destination`, relative to android/app/src. */
module.exports = function withAndroidSourceFile(config, { source, destination }) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      fs.cpSync(
        path.join(projectRoot, source),
        path.join(platformProjectRoot, 'app/src', destination),
      );
      return modConfig;
    },
  ]);
};
