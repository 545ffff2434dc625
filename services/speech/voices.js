/** Per app locale, the languages whose voices can read it. */
const LANGUAGE_CODES = { en: ['en'], 'zh-Hant': ['zh', 'yue'] };

/** Apple's sound-effect and Eloquence voices, which are hard to understand in a sports hall. */
const ROBOTIC_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/** Best first. Among the other Chinese voices, Mandarin ranks above Cantonese. */
function getPreferredTags(locale, regionCode) {
  return locale === 'zh-Hant' ? ['zh-TW', 'zh-CN'] : [`en-${regionCode}`, 'en-US', 'en-GB'];
}

/** Reduces "zh_TW", "cmn-TW" and "zh-Hant-TW" alike to "zh-tw". */
function normalizeLanguageTag(languageTag) {
  return languageTag
    .toLowerCase()
    .replace(/^cmn/, 'zh')
    .split(/[-_]/)
    .filter((subtag) => subtag.length < 4)
    .join('-');
}

/** Each criterion outweighs all later ones together. */
function scoreVoice({ identifier, language, quality }, preferredTags) {
  const tagIndex = preferredTags.indexOf(normalizeLanguageTag(language));
  const languageScore = tagIndex === -1 ? 0 : preferredTags.length - tagIndex;
  return (
    languageScore * 8 +
    (ROBOTIC_VOICE_PATTERN.test(identifier) ? 0 : 4) +
    (identifier.endsWith('-local') ? 2 : 0) +
    (quality === 'Enhanced' ? 1 : 0)
  );
}

/**
 * Returns the best on-device voice for `locale`, or undefined. `regionCode` selects the English
 * accent. Android's "-network" voices are excluded because they send the text to a server.
 */
export function findBestVoice(voices, locale, regionCode) {
  const languageCodes = LANGUAGE_CODES[locale];
  const preferredTags = getPreferredTags(locale, regionCode).map(normalizeLanguageTag);
  return voices
    .filter(({ identifier }) => !identifier.endsWith('-network'))
    .filter(({ language }) => languageCodes.includes(normalizeLanguageTag(language).split('-')[0]))
    .sort(
      (first, second) => scoreVoice(second, preferredTags) - scoreVoice(first, preferredTags),
    )[0];
}
