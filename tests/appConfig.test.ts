import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Resolves the config and its plugins as a build does, including the native manifests. */
function resolveAppConfig(environment) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...environment,
  };
  const output = execFileSync('node_modules/.bin/expo', ['config', '--type=introspect', '--json'], {
    env,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = resolveAppConfig({ GOOGLE_MAPS_ANDROID_KEY: 'android-key' });
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

it('has its own name, identifiers and URL scheme', () => {
  expect(config).toMatchObject({
    name: 'Daytank',
    scheme: 'daytank',
    ios: { bundleIdentifier: 'com.daytank.app' },
    android: { package: 'com.daytank.app' },
  });
});

it('refers to six images that exist', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));

  expect([...imagePaths].filter((path) => existsSync(path))).toHaveLength(6);
});

it('puts the Maps key from the environment in the Android manifest', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

it('tells the app which platforms have a Maps key', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: true });
});

it('declares only network and vibration permissions in the Android app manifest', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

it('asks for no location, camera or Face ID access on iOS', () => {
  expect(Object.keys(infoPlist).filter((key) => /Location|Camera|FaceID/.test(key))).toEqual([]);
});

it('turns Android backup off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
