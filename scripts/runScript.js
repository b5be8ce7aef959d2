const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Runs a TypeScript file of this directory synchronously, for configs that are plain JavaScript. */
exports.runScript = (fileName) =>
  execFileSync(process.execPath, ['--import', 'tsx', path.join('scripts', fileName)], {
    cwd: path.dirname(require.resolve('../package.json')),
    stdio: 'inherit',
  });
