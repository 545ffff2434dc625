import { getLocales } from 'expo-localization';

import { createLocale } from '../../services/locale.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function createDeviceLocale(languageTag) {
  const { language, script = null, region = null } = new Intl.Locale(languageTag);
  return {
    languageTag,
    languageCode: language,
    languageScriptCode: script,
    languageRegionCode: region,
  };
}

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['yue-Hant-HK'], 'zh-Hant'],
  [['zh-CN'], 'en'],
  [['zh-Hans-HK'], 'en'],
  [['en-TW'], 'en'],
  [['fr-FR'], 'en'],
  [['ja-JP', 'zh-TW', 'en-US'], 'zh-Hant'],
  [['en-US', 'zh-TW'], 'en'],
])('maps the preferred languages %j to %s', (languageTags, expectedLocale) => {
  getLocales.mockReturnValue(languageTags.map(createDeviceLocale));
  expect(createLocale().getDeviceLocale()).toBe(expectedLocale);
});
