import path from 'node:path';

import appConfig from '../app.json' with { type: 'json' };

const resolveFromRoot = (relativePath) => path.join(import.meta.dirname, '..', relativePath);

/** The release configuration, with its "./" paths made absolute. */
const releaseConfig = JSON.parse(JSON.stringify(appConfig.expo), (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? resolveFromRoot(value) : value,
);
const { android, ios } = releaseConfig;

export default {
  ...releaseConfig,
  slug: `${releaseConfig.slug}-dev`,
  platforms: [...releaseConfig.platforms, 'web'],
  ios: { ...ios, bundleIdentifier: `${ios.bundleIdentifier}.dev` },
  android: {
    ...android,
    package: `${android.package}.dev`,
    // A development build loads its bundle from Metro over the network.
    blockedPermissions: android.blockedPermissions.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
  web: { favicon: resolveFromRoot('assets/favicon.png') },
};
