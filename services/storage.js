import AsyncStorage from '@react-native-async-storage/async-storage';

export function createStorage() {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    async multiSet(entries) {
      // AsyncStorage throws on an empty array.
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
      }
    },
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  };
}
