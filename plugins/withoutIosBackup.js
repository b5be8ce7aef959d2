const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');
const { groupIdentifier } = require('./iosWidgetOptions');

// The app group's UserDefaults, which hold timer labels, are in its Library directory.
const EXCLUDE_FROM_BACKUP = `    let dataDirectories: [URL?] = [
      URL.documentsDirectory.appendingPathComponent("SQLite"),
      FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${groupIdentifier}")?.appendingPathComponent("Library"),
    ]
    for var directory in dataDirectories.compactMap({ $0 }) {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Failed to exclude %@ from backup: %@", directory.path, error.localizedDescription)
      }
    }`;

/** Excludes the database and the widgets' data from iCloud Backup. AsyncStorage excludes itself. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-from-backup',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
