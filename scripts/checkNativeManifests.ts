/** Checks the Android manifest and the iOS property lists that app.config.ts generates. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const HOST = 'kasrat.example.com';

type XmlElement = { $: Record<string, string | undefined> };
type Activity = { 'intent-filter': { data?: XmlElement[] }[] };

type IntrospectedConfig = {
  icon: string;
  android: { adaptiveIcon: { foregroundImage: string } };
  _internal: {
    modResults: {
      android: {
        manifest: {
          manifest: {
            'uses-permission': XmlElement[];
            application: (XmlElement & { activity: Activity[] })[];
          };
        };
      };
      ios: {
        infoPlist: Record<string, unknown>;
        entitlements: Record<string, unknown>;
      };
    };
  };
};

const config: IntrospectedConfig = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, PUBLIC_BASE_URL: `https://${HOST}` },
  })
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

for (const iconPath of [
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
]) {
  assert.ok(existsSync(iconPath), `${iconPath} must exist`);
}

assert.deepEqual(
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
    .sort(),
  // The storage permissions stop at Android 12; the camera needs them on Android 7 to 9.
  [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]
);
assert.equal(application?.$['android:allowBackup'], 'false');
assert.deepEqual(
  application.activity
    .flatMap((activity) => activity['intent-filter'])
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $),
  [
    { 'android:scheme': 'kasrat' },
    {
      'android:scheme': 'https',
      'android:host': HOST,
      'android:pathPrefix': '/invite/',
    },
  ]
);

assert.equal(ios.infoPlist.CFBundleDisplayName, 'Kasrat');
assert.equal(ios.infoPlist.UILaunchStoryboardName, 'SplashScreen');
assert.deepEqual(ios.infoPlist.CFBundleURLTypes, [
  { CFBundleURLSchemes: ['kasrat', 'app.kasrat.mobile'] },
]);
assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
  NSAllowsArbitraryLoads: false,
  NSAllowsLocalNetworking: true,
});
assert.deepEqual(
  Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']
);
assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
  `applinks:${HOST}`,
]);

console.log('Both manifests have the expected name, links and permissions.');
