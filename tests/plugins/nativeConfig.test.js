import { execFileSync } from 'node:child_process';

const INTERNET = 'android.permission.INTERNET';
const BLOCKED_PERMISSIONS = [
  INTERNET,
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Returns the native files' contents after every config plugin has run. */
function introspectProject(projectDirectory) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', projectDirectory, '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return {
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
    infoPlist: ios.infoPlist,
  };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

describe('the release project', () => {
  let project;

  beforeAll(() => {
    project = introspectProject('.');
  });

  it('removes the network, storage and overlay permissions that libraries request', () => {
    expect(listPermissions(project.manifest, { isRemoved: true })).toEqual(BLOCKED_PERMISSIONS);
  });

  it('requests only the vibration permission', () => {
    expect(listPermissions(project.manifest, { isRemoved: false })).toEqual([
      'android.permission.VIBRATE',
    ]);
  });

  it('disables Android backup', () => {
    expect(project.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('excludes the stored data from iCloud backup', () => {
    expect(project.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('raises the AsyncStorage size to 512 MB', () => {
    expect(project.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('allows both orientations', () => {
    const [activity] = project.manifest.application[0].activity;
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    expect(project.infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    );
  });

  it('follows the system appearance', () => {
    expect(project.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('declares both locales', () => {
    expect(project.infoPlist.CFBundleLocalizations).toEqual(['en', 'zh-Hant']);
  });

  it('embeds four Inter weights', () => {
    expect(project.infoPlist.UIAppFonts).toEqual([
      'Inter_400Regular.ttf',
      'Inter_500Medium.ttf',
      'Inter_600SemiBold.ttf',
      'Inter_700Bold.ttf',
    ]);
  });
});

describe('the dev project', () => {
  it('keeps the INTERNET permission for Metro', () => {
    const { manifest } = introspectProject('dev');
    expect(listPermissions(manifest, { isRemoved: false })).toEqual([
      INTERNET,
      'android.permission.VIBRATE',
    ]);
  });
});
