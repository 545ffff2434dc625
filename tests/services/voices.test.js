import { findBestVoice } from '../../services/speech/voices.js';

function createVoice(language, identifier = language, quality = 'Default') {
  return { identifier, name: identifier, language, quality };
}

describe('findBestVoice', () => {
  it.each(['zh-TW', 'zh_TW', 'cmn-TW', 'cmn_TW', 'zh-Hant-TW'])(
    'ranks %s above the other Chinese voices',
    (language) => {
      const voices = [
        createVoice('zh-CN', 'cmn-cn-local', 'Enhanced'),
        createVoice('zh-HK'),
        createVoice(language),
      ];
      expect(findBestVoice(voices, 'zh-Hant').language).toBe(language);
    },
  );

  it.each(['zh-CN', 'cmn_CN', 'zh-HK', 'yue-HK', 'zh'])('falls back to %s', (language) => {
    const voices = [createVoice('en-US'), createVoice(language)];
    expect(findBestVoice(voices, 'zh-Hant').language).toBe(language);
  });

  it('ranks Mandarin above Cantonese', () => {
    const voices = [createVoice('yue-HK'), createVoice('zh-CN')];
    expect(findBestVoice(voices, 'zh-Hant').language).toBe('zh-CN');
  });

  it('prefers an identifier that ends in -local', () => {
    const voices = [
      createVoice('zh-TW', 'zh-TW-language', 'Enhanced'),
      createVoice('zh-TW', 'cmn-tw-x-ctc-local'),
    ];
    expect(findBestVoice(voices, 'zh-Hant').identifier).toBe('cmn-tw-x-ctc-local');
  });

  it('excludes an identifier that ends in -network, even as the only match', () => {
    const voices = [createVoice('zh-TW', 'cmn-tw-x-ctc-network')];
    expect(findBestVoice(voices, 'zh-Hant')).toBeUndefined();
  });

  it('prefers an enhanced voice', () => {
    const voices = [createVoice('en-US', 'compact'), createVoice('en-US', 'enhanced', 'Enhanced')];
    expect(findBestVoice(voices, 'en', 'US').identifier).toBe('enhanced');
  });

  it("ranks Apple's sound-effect and Eloquence voices last", () => {
    const voices = [
      createVoice('en-US', 'com.apple.speech.synthesis.voice.BadNews'),
      createVoice('en-US', 'com.apple.eloquence.en-US.Grandpa'),
      createVoice('en-US', 'com.apple.voice.compact.en-US.Samantha'),
    ];
    expect(findBestVoice(voices, 'en', 'US')).toBe(voices[2]);
  });

  it.each([
    ['AU', 'en-AU'],
    ['TW', 'en-US'],
    [null, 'en-US'],
  ])('selects for regionCode=%s the accent %s', (regionCode, expectedLanguage) => {
    const voices = [createVoice('en-IN'), createVoice('en-US'), createVoice('en-AU')];
    expect(findBestVoice(voices, 'en', regionCode).language).toBe(expectedLanguage);
  });

  it('returns undefined when no voice has the language', () => {
    expect(findBestVoice([createVoice('en-US'), createVoice('ja-JP')], 'zh-Hant')).toBeUndefined();
  });
});
