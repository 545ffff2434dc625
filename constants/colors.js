/** Semantic color tokens, each as `[light, dark]`. A token `onX` is the text color for `x`. */
const TOKENS = {
  header: ['#14532d', '#052e16'],
  headerTile: ['#166534', '#14532d'],
  headerButton: ['#437557', '#375845'],
  onHeader: ['#ffffff', '#ffffff'],
  onHeaderMuted: ['#86efac', '#86efac'],
  headerAction: ['#ffffff', '#dcfce7'],
  onHeaderAction: ['#14532d', '#052e16'],

  background: ['#f9fafb', '#030712'],
  surface: ['#ffffff', '#111827'],
  surfaceMuted: ['#f3f4f6', '#1f2937'],
  border: ['#e5e7eb', '#273142'],
  borderStrong: ['#868e9b', '#6b7280'],
  scrim: ['rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0.7)'],
  text: ['#111827', '#f9fafb'],
  textMuted: ['#4b5563', '#a8b0bd'],

  primary: ['#15803d', '#15803d'],
  onPrimary: ['#ffffff', '#ffffff'],
  accent: ['#15803d', '#4ade80'],
  accentBorder: ['#16a34a', '#22c55e'],
  accentSurface: ['#f0fdf4', '#08271a'],
  accentSoft: ['#dcfce7', '#14532d'],
  onAccentSoft: ['#166534', '#bbf7d0'],
  neutralSoft: ['#e5e7eb', '#374151'],
  onNeutralSoft: ['#374151', '#e5e7eb'],

  warning: ['#b45309', '#fbbf24'],
  warningSoft: ['#fef3c7', '#452a08'],
  onWarningSoft: ['#92400e', '#fde68a'],
  danger: ['#b91c1c', '#f87171'],
  dangerFill: ['#b91c1c', '#b91c1c'],
  onDangerFill: ['#ffffff', '#ffffff'],
  dangerSoft: ['#fee2e2', '#4c1414'],
  onDangerSoft: ['#991b1b', '#fecaca'],

  toast: ['#111827', '#e5e7eb'],
  onToast: ['#ffffff', '#111827'],
  onToastAccent: ['#86efac', '#166534'],

  courtFill: ['#15803d', '#166534'],
  courtLine: ['#55a372', '#4a8a62'],
  onCourtFill: ['#ffffff', '#ffffff'],
  freeCourtLine: ['#b5ebc8', '#17502f'],
  closedCourtLine: ['#dfe2e7', '#333e4f'],

  red: ['#dc2626', '#f87171'],
  redSoft: ['#fee2e2', '#4c1414'],
  onRedSoft: ['#991b1b', '#fecaca'],
  orange: ['#ea580c', '#fb923c'],
  orangeSoft: ['#ffedd5', '#4f200c'],
  onOrangeSoft: ['#9a3412', '#fed7aa'],
  yellow: ['#ca8a04', '#facc15'],
  yellowSoft: ['#fef9c3', '#42300a'],
  onYellowSoft: ['#854d0e', '#fef08a'],
  green: ['#16a34a', '#4ade80'],
  greenSoft: ['#dcfce7', '#14532d'],
  onGreenSoft: ['#166534', '#bbf7d0'],
  teal: ['#0d9488', '#2dd4bf'],
  tealSoft: ['#ccfbf1', '#134e4a'],
  onTealSoft: ['#115e59', '#99f6e4'],
  blue: ['#2563eb', '#60a5fa'],
  blueSoft: ['#dbeafe', '#1e3166'],
  onBlueSoft: ['#1e40af', '#bfdbfe'],
  purple: ['#9333ea', '#c084fc'],
  purpleSoft: ['#f3e8ff', '#431a68'],
  onPurpleSoft: ['#6b21a8', '#e9d5ff'],
  pink: ['#db2777', '#f472b6'],
  pinkSoft: ['#fce7f3', '#5b1233'],
  onPinkSoft: ['#9d174d', '#fbcfe8'],
};

function createPalette(schemeIndex) {
  return Object.fromEntries(
    Object.entries(TOKENS).map(([token, values]) => [token, values[schemeIndex]]),
  );
}

export const PALETTES = { light: createPalette(0), dark: createPalette(1) };

/** The fill and text tokens of each tone that badges, notices and tags take. */
export const TONES = {
  primary: { fill: 'primary', text: 'onPrimary' },
  accent: { fill: 'accentSoft', text: 'onAccentSoft' },
  neutral: { fill: 'neutralSoft', text: 'onNeutralSoft' },
  warning: { fill: 'warningSoft', text: 'onWarningSoft' },
  danger: { fill: 'dangerSoft', text: 'onDangerSoft' },
  red: { fill: 'redSoft', text: 'onRedSoft' },
  orange: { fill: 'orangeSoft', text: 'onOrangeSoft' },
  yellow: { fill: 'yellowSoft', text: 'onYellowSoft' },
  green: { fill: 'greenSoft', text: 'onGreenSoft' },
  teal: { fill: 'tealSoft', text: 'onTealSoft' },
  blue: { fill: 'blueSoft', text: 'onBlueSoft' },
  purple: { fill: 'purpleSoft', text: 'onPurpleSoft' },
  pink: { fill: 'pinkSoft', text: 'onPinkSoft' },
};
