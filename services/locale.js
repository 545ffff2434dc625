import { getLocales } from 'expo-localization';

const TRADITIONAL_CHINESE_REGION_CODES = ['TW', 'HK', 'MO'];

/** An explicit script overrides the region, so zh-Hans-HK is Simplified. */
function isTraditionalChinese({ languageCode, languageScriptCode, languageRegionCode }) {
  return languageScriptCode
    ? languageScriptCode === 'Hant'
    : languageCode === 'zh' && TRADITIONAL_CHINESE_REGION_CODES.includes(languageRegionCode);
}

function toAppLocale(deviceLocale) {
  if (isTraditionalChinese(deviceLocale)) {
    return 'zh-Hant';
  }
  return deviceLocale.languageCode === 'en' ? 'en' : undefined;
}

export function createLocale() {
  return {
    /** Returns the first of the device's preferred languages that the app supports, or "en". */
    getDeviceLocale: () => getLocales().map(toAppLocale).find(Boolean) ?? 'en',
  };
}
