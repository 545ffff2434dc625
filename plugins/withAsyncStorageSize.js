import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = configPlugins;

/** Raises the total size of AsyncStorage on Android, which is 6 MB by default. */
export default function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    ),
  }));
}
