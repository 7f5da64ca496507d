import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { runTool } from './run-tool';

/** Eleven 24-hour workouts at the largest tuple, doubled for SQLite page overhead. */
const REQUIRED_DATABASE_MB =
  (2 * 11 * 86_400 * '[86399,3000,null,3500,3024000,null],'.length) / 2 ** 20;

interface XmlElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: {
    manifest: {
      manifest: Record<'application' | 'uses-permission' | 'uses-permission-sdk-23', XmlElement[]>;
    };
    gradleProperties: { key?: string; value?: string }[];
  };
}

/** Generates the native projects in a temporary copy, and returns their parsed configuration. */
function generateNativeConfig(): NativeConfig {
  const directory = mkdtempSync(join(tmpdir(), 'zonewheel-prebuild-'));
  try {
    for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(path, join(directory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    runTool('expo prebuild --no-install', directory);
    const config = JSON.parse(runTool('expo config --type introspect --json', directory)) as {
      _internal: { modResults: NativeConfig };
    };
    return config._internal.modResults;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const { ios, android } = generateNativeConfig();
const { manifest } = android.manifest;

void test('Info.plist has only the Bluetooth background mode', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['bluetooth-central']);
});

void test('Info.plist has exactly the required permission texts', () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSAppleMusicUsageDescription',
      'NSBluetoothAlwaysUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ],
  );
});

void test('Info.plist allows no unencrypted internet connection', () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

void test('Info.plist allows iPad split view', () => {
  assert.equal(ios.infoPlist.UIRequiresFullScreen, false);
});

void test('the only entitlement is HealthKit', () => {
  assert.deepEqual(ios.entitlements, { 'com.apple.developer.healthkit': true });
});

void test('the Android manifest has exactly the required permissions', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  assert.deepEqual(names.sort(), [
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'health.WRITE_ACTIVE_CALORIES_BURNED',
    'health.WRITE_DISTANCE',
    'health.WRITE_EXERCISE',
    'health.WRITE_HEART_RATE',
  ]);
});

void test('location permissions end at API level 30', () => {
  assert.deepEqual(
    manifest['uses-permission-sdk-23'].map(({ $ }) => $['android:maxSdkVersion']),
    ['30', '30'],
  );
});

void test('Android cloud backup is off', () => {
  assert.equal(manifest.application[0]?.$['android:allowBackup'], 'false');
});

void test('the Android database holds eleven 24-hour workouts', () => {
  const sizeMb = Number(
    android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value,
  );

  assert.ok(
    sizeMb >= REQUIRED_DATABASE_MB,
    `sizeMb is ${sizeMb}; expected at least ${REQUIRED_DATABASE_MB}`,
  );
});
