import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';

const FONT_FAMILY = 'Inter';
const CHINESE_UNICODE_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FE30-FE4F, U+FF00-FFEF, U+20000-323AF';

/** PostScript names of the sans-serif Traditional Chinese fonts of macOS, Linux and Windows. */
const CHINESE_REGULAR = ['PingFangTC-Regular', 'NotoSansCJKtc-Regular', 'MicrosoftJhengHeiRegular'];
const CHINESE_BOLD = ['PingFangTC-Semibold', 'NotoSansCJKtc-Bold', 'MicrosoftJhengHeiBold'];

const FONTS = [
  { weight: '400', url: interRegular, chineseFontNames: CHINESE_REGULAR },
  { weight: '500', url: interMedium, chineseFontNames: CHINESE_REGULAR },
  { weight: '600', url: interSemiBold, chineseFontNames: CHINESE_BOLD },
  { weight: '700', url: interBold, chineseFontNames: CHINESE_BOLD },
];

async function loadFont({ weight, url, chineseFontNames }) {
  const chineseSource = chineseFontNames.map((name) => `local("${name}")`).join(', ');
  document.fonts.add(
    new FontFace(FONT_FAMILY, chineseSource, { weight, unicodeRange: CHINESE_UNICODE_RANGE }),
  );
  document.fonts.add(await new FontFace(FONT_FAMILY, `url("${url}")`, { weight }).load());
}

/** Registers the weights that a native build embeds, each with an installed Chinese fallback. */
export function loadFonts() {
  return Promise.all(FONTS.map(loadFont));
}
