import { PALETTES, TONES } from '../../constants/colors.js';
import { computeContrast, MIN_TEXT_CONTRAST } from '../support/app/contrast.js';

const SURFACE_TEXTS = ['text', 'textMuted', 'accent', 'warning', 'danger'];

/** Pairs that the `onX` naming and TONES do not give, as the text tokens of each fill. */
const TEXT_TOKENS_BY_FILL = {
  background: SURFACE_TEXTS,
  surface: SURFACE_TEXTS,
  surfaceMuted: SURFACE_TEXTS,
  accentSurface: ['text', 'textMuted', 'accent', 'onAccentSoft'],
  accentSoft: ['text'],
  header: ['onHeaderMuted'],
  headerTile: ['onHeader', 'onHeaderMuted'],
  headerButton: ['onHeader'],
  toast: ['onToastAccent'],
};

function listTokenPairs(palette) {
  const namedPairs = Object.keys(palette)
    .map((fill) => ({ fill, text: `on${fill[0].toUpperCase()}${fill.slice(1)}` }))
    .filter(({ text }) => text in palette);
  const otherPairs = Object.entries(TEXT_TOKENS_BY_FILL).flatMap(([fill, texts]) =>
    texts.map((text) => ({ fill, text })),
  );
  return [...namedPairs, ...Object.values(TONES), ...otherPairs];
}

it('computes the WCAG reference ratios', () => {
  expect(computeContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(computeContrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  it('has a value for every token', () => {
    expect(Object.keys(palette).filter((token) => !palette[token])).toEqual([]);
  });

  it('has a contrast of at least 4.5 for every text and fill pair', () => {
    const pairs = listTokenPairs(palette).map((pair) => ({
      ...pair,
      contrast: computeContrast(palette[pair.text], palette[pair.fill]),
    }));

    expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
  });

  it('checks every `onX` token against a fill', () => {
    const checkedTokens = listTokenPairs(palette).map(({ text }) => text);

    expect(checkedTokens).toEqual(
      expect.arrayContaining(Object.keys(palette).filter((token) => /^on[A-Z]/.test(token))),
    );
  });
});
