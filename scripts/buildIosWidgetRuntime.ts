// Wraps expo-widgets' JavaScript runtime in a module, for the dev preview and the layout tests.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { writeFileIfChanged } from './iosWidgets/writeFileIfChanged';

const PACKAGE_DIRECTORY = 'node_modules/expo-widgets';
const BUNDLE_PATH = `${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`;

// The bundle depends only on installed packages, and reinstalling them removes it.
if (!existsSync(BUNDLE_PATH)) {
  execFileSync(process.execPath, [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
}

writeFileIfChanged(
  'dev/preview/ios/generated/runtime.js',
  `export const RUNTIME_SOURCE = ${JSON.stringify(readFileSync(BUNDLE_PATH, 'utf8'))};\n`,
);
