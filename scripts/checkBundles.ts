import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

const APP_DIRECTORY = 'apps/mobile';
const DEV_DIRECTORY = 'dev/mobile';
const OUTPUT_DIRECTORY = 'build/bundles';
const PHONE_PLATFORMS = ['android', 'ios'];

const DEV_SOURCE_PATTERN =
  /^\/(dev|e2e)\/|^\/apps\/mobile\/src\/testing\/|\/node_modules\/(react-native-web|onnxruntime-web)\//;

const REQUIRED_NATIVE_MODULES = [
  'onnxruntime-react-native',
  'react-native-mmkv',
  'react-native-nfc-manager',
  'react-native-nitro-image',
  'react-native-nitro-modules',
];

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: Record<'application' | 'uses-permission', { $: Record<string, string> }[]>;
    };
  };
}

function runTool(directory: string, command: string): string {
  return execFileSync('npx', command.split(' '), {
    cwd: directory,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://miyar.example',
    },
  });
}

/** Exports the project in `directory` and returns the path of every module in its bundles. */
function listBundledSources(directory: string, platform: string): string[] {
  runTool(
    directory,
    `expo export --platform ${platform} --output-dir ${OUTPUT_DIRECTORY} --source-maps --no-bytecode --no-minify`
  );
  const bundleDirectory = path.join(directory, OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => (readJson(path.join(bundleDirectory, name)) as { sources: string[] }).sources
    );
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

void test('positive control: the dev entry is recognised as dev code', () => {
  const devSources = listBundledSources(DEV_DIRECTORY, 'web').filter((source) =>
    DEV_SOURCE_PATTERN.test(source)
  );

  assert.ok(devSources.includes('/dev/mobile/src/adapters/index.ts'));
});

for (const platform of PHONE_PLATFORMS) {
  void describe(`the ${platform} build`, () => {
    let sources: string[];

    before(() => {
      sources = listBundledSources(APP_DIRECTORY, platform);
    });

    void test('contains the native adapters', () => {
      assert.ok(sources.includes('/apps/mobile/src/device/native/index.ts'));
    });

    void test('contains no dev code', () => {
      assert.deepEqual(
        sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
        []
      );
    });

    void test('autolinks the native modules', () => {
      const output = runTool(
        APP_DIRECTORY,
        `expo-modules-autolinking react-native-config --json --platform ${platform}`
      );
      const { dependencies } = JSON.parse(output) as {
        dependencies: Record<string, { platforms: Record<string, unknown> }>;
      };

      assert.deepEqual(
        REQUIRED_NATIVE_MODULES.filter((name) => !dependencies[name]?.platforms[platform]),
        []
      );
    });
  });
}

void describe('the resolved native configuration', () => {
  let config: NativeConfig;

  before(() => {
    const output = runTool(APP_DIRECTORY, 'expo config --type introspect --json');
    config = (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal
      .modResults;
  });

  void test('requests only the Android permissions that the app uses', () => {
    const permissions = config.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

    assert.deepEqual(permissions.sort(), [
      'CAMERA',
      'INTERNET',
      'NFC',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  void test('excludes app data from Android backups', () => {
    assert.equal(
      config.android.manifest.manifest.application[0]?.$['android:allowBackup'],
      'false'
    );
  });

  void test('does not enable cleartext traffic on Android', () => {
    assert.notEqual(
      config.android.manifest.manifest.application[0]?.$['android:usesCleartextTraffic'],
      'true'
    );
  });

  void test('requires HTTPS outside the local network on iOS', () => {
    assert.deepEqual(config.ios.infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  void test('has NFC tag reading as its only iOS entitlement', () => {
    assert.deepEqual(config.ios.entitlements, {
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  void test('declares the ICAO 9303 application identifier on iOS', () => {
    assert.deepEqual(
      config.ios.infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers'],
      ['A0000002471001']
    );
  });

  for (const language of ['en', 'tr']) {
    void test(`has a "${language}" text for every iOS permission`, () => {
      const texts = readJson(`${APP_DIRECTORY}/assets/locales/${language}.json`) as { ios: object };
      // expo-dev-client adds the local network permission and removes it from release builds.
      const permissionKeys = Object.keys(config.ios.infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
      );

      assert.deepEqual(Object.keys(texts.ios).sort(), permissionKeys.sort());
    });
  }
});
