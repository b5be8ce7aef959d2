// Generates both native projects in a temporary directory and checks their configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'];
const WIDGET_NAMES = ['DialWidget', 'OrbitWidget', 'TimerWidget'];
const APP_ENTITLEMENTS = 'ios/Othernoon/Othernoon.entitlements';
const XCODE_PROJECT = 'ios/Othernoon.xcodeproj/project.pbxproj';
const ANDROID_MAIN = 'android/app/src/main';
const MAIN_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'othernoon-native-'));

function runExpoScript(script: string, args: string[], cwd: string): string {
  return execFileSync(process.execPath, [path.resolve('node_modules/expo/bin', script), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

function generateProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoScript('cli', ['prebuild', '--no-install'], projectDirectory);
}

function listLinkedPackages(platform: 'android' | 'apple'): string[] {
  const output = runExpoScript('autolinking', ['resolve', '--platform', platform, '--json'], '.');
  return JSON.parse(output).modules.map(({ packageName }: { packageName: string }) => packageName);
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function assertFileExists(relativePath: string): void {
  assert.ok(existsSync(path.join(projectDirectory, relativePath)), `Missing ${relativePath}`);
}

function getPermissionStatus(
  manifestPath: string,
  name: string,
): 'absent' | 'removed' | 'requested' {
  const pattern = new RegExp(`<uses-permission [^>]*"android\\.permission\\.${name}"[^>]*>`);
  const element = readProjectFile(manifestPath).match(pattern)?.[0];
  if (!element) return 'absent';
  return element.includes('tools:node="remove"') ? 'removed' : 'requested';
}

before(generateProjects);
after(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS project', () => {
  test('has a WidgetKit extension target', () => {
    assert.match(readProjectFile(XCODE_PROJECT), /com\.apple\.product-type\.app-extension/);
    assert.match(
      readProjectFile('ios/ExpoWidgetsTarget/Info.plist'),
      /com\.apple\.widgetkit-extension/,
    );
  });

  for (const name of [...WIDGET_NAMES, 'WidgetLiveActivity']) {
    test(`includes ${name} in the widget bundle`, () => {
      assert.match(
        readProjectFile('ios/ExpoWidgetsTarget/index.swift'),
        new RegExp(`${name}\\(\\)`),
      );
    });
  }

  test('puts the app and the extension in one app group', () => {
    const appGroup = /application-groups<\/key>\s*<array>\s*<string>group\.app\.othernoon</;
    assert.match(readProjectFile(APP_ENTITLEMENTS), appGroup);
    assert.match(readProjectFile('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), appGroup);
  });

  test('links expo-widgets and @expo/ui', () => {
    const packageNames = listLinkedPackages('apple');
    assert.ok(packageNames.includes('expo-widgets'));
    assert.ok(packageNames.includes('@expo/ui'));
  });

  test('supports Live Activities', () => {
    assert.match(
      readProjectFile('ios/Othernoon/Info.plist'),
      /NSSupportsLiveActivities<\/key>\s*<true\/>/,
    );
  });

  test('has no push entitlement', () => {
    assert.doesNotMatch(readProjectFile(APP_ENTITLEMENTS), /aps-environment/);
  });

  test('may deliver time-sensitive notifications', () => {
    assert.match(readProjectFile(APP_ENTITLEMENTS), /time-sensitive<\/key>\s*<true\/>/);
  });

  test('excludes the database and the app group from backups at launch', () => {
    assert.match(
      readProjectFile('ios/Othernoon/AppDelegate.swift'),
      /didFinishLaunching.+"SQLite".+"group\.app\.othernoon".+isExcludedFromBackup = true/s,
    );
  });

  test('builds the app and the extension for iOS 17.0', () => {
    const deploymentTargets = readProjectFile(XCODE_PROJECT)
      .split('isa = XCBuildConfiguration;')
      .filter((configuration) => configuration.includes('PRODUCT_BUNDLE_IDENTIFIER'))
      .map((configuration) => configuration.match(/IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/)?.[1]);
    assert.deepEqual(deploymentTargets, ['17.0', '17.0', '17.0', '17.0']);
  });

  test('has an app icon and a splash image', () => {
    assertFileExists('ios/Othernoon/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
    assertFileExists('ios/Othernoon/Images.xcassets/SplashScreenLogo.imageset/image@3x.png');
  });
});

describe('Android project', () => {
  for (const name of WIDGET_NAMES) {
    test(`declares the ${name} receiver`, () => {
      assert.match(
        readProjectFile(MAIN_MANIFEST),
        new RegExp(`<receiver android:name="\\.widget\\.${name}"`),
      );
      assertFileExists(`${ANDROID_MAIN}/java/app/othernoon/widget/${name}.java`);
    });

    test(`gives ${name} an update period, a configuration screen and a picker entry`, () => {
      const resourceName = name.toLowerCase();
      const providerInfo = readProjectFile(
        `${ANDROID_MAIN}/res/xml/widgetprovider_${resourceName}.xml`,
      );
      assert.match(providerInfo, /android:updatePeriodMillis="1800000"/);
      assert.match(providerInfo, /android:configure="app\.othernoon\.WidgetConfigurationActivity"/);
      assert.match(providerInfo, /android:description=/);
      assertFileExists(`${ANDROID_MAIN}/res/drawable/${resourceName}_preview.png`);
    });
  }

  test('keeps a link that arrives before JavaScript has started', () => {
    assert.match(
      readProjectFile(`${ANDROID_MAIN}/java/app/othernoon/MainActivity.kt`),
      /fun onNewIntent\(.+\) \{\s*setIntent\(intent\)/,
    );
  });

  test('finishes the configuration activity on Back', () => {
    assert.match(
      readProjectFile(`${ANDROID_MAIN}/java/app/othernoon/WidgetConfigurationActivity.java`),
      /onBackPressed\(\) \{\s*finish\(\);/,
    );
  });

  test('does not recreate the configuration activity on rotation', () => {
    assert.match(
      readProjectFile(MAIN_MANIFEST),
      /"\.WidgetConfigurationActivity"[^>]*android:configChanges="[^"]*orientation\|screenSize/,
    );
  });

  test('bundles the widget fonts', () => {
    for (const fontName of ['Nunito_400Regular', 'Nunito_700Bold', 'icons']) {
      assertFileExists(`${ANDROID_MAIN}/assets/fonts/${fontName}.ttf`);
    }
  });

  test('has a notification icon, a themed launcher icon and a splash image', () => {
    assertFileExists(`${ANDROID_MAIN}/res/drawable-xxxhdpi/notification_icon.png`);
    assertFileExists(`${ANDROID_MAIN}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`);
    assertFileExists(`${ANDROID_MAIN}/res/drawable-xxxhdpi/splashscreen_logo.png`);
  });

  for (const name of ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM']) {
    test(`requests ${name}`, () => {
      assert.equal(getPermissionStatus(MAIN_MANIFEST, name), 'requested');
    });
  }

  for (const name of ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']) {
    test(`removes ${name}`, () => {
      assert.equal(getPermissionStatus(MAIN_MANIFEST, name), 'removed');
    });
  }

  test('removes INTERNET from release builds only', () => {
    assert.equal(getPermissionStatus(RELEASE_MANIFEST, 'INTERNET'), 'removed');
    assert.equal(getPermissionStatus(MAIN_MANIFEST, 'INTERNET'), 'requested');
  });

  test('disables cloud backup', () => {
    assert.match(readProjectFile(MAIN_MANIFEST), /<application [^>]*android:allowBackup="false"/);
  });

  test("points Gradle to Notifee's local Maven repository", () => {
    const properties = readProjectFile('android/gradle.properties');
    const repositoryPath = properties.match(/^android\.extraMavenRepos=.*"url":"(.+?)"/m)?.[1];
    assertFileExists(`android/app/${repositoryPath}/app/notifee/core/maven-metadata.xml`);
  });

  // Its Glance dependency brings work-runtime-ktx 2.7, whose classes duplicate those of the
  // work-runtime 2.8 that Notifee and react-native-android-widget require. Gradle would fail.
  test('does not link expo-widgets', () => {
    const packageNames = listLinkedPackages('android');
    assert.ok(packageNames.includes('expo-sqlite'));
    assert.ok(!packageNames.includes('expo-widgets'));
  });
});
