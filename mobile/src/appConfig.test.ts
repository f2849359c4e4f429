import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Returns the native files' contents after every config plugin has run. */
function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '..'),
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;

it('declares only the Android permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares only the iOS permissions that the app uses, and no push entitlement', () => {
  const keys = Object.keys({ ...ios.infoPlist, ...ios.entitlements });

  expect(keys.filter((key) => /UsageDescription|^aps-/.test(key)).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('excludes app data from device backups', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});
