const { runScript } = require('../../scripts/runScript');

module.exports = () => {
  runScript('buildIosWidgets.ts');
  runScript('buildIosWidgetRuntime.ts');
};
