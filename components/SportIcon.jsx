import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext.jsx';

/** Outline drawings on a 24 × 24 grid. */
const SPORT_ICONS = {
  badminton: (
    <G transform="rotate(40 12 12)">
      <Path d="M9 16 5.5 4.5 9 2.5l3 1.5 3-1.5 3.5 2L15 16M11 16 9.5 3.5M13 16l1.5-12.5M7.5 11h9" />
      <Path d="M9 16h6v2.5a3 3 0 0 1-6 0z" fill="currentColor" />
    </G>
  ),
  pickleball: (
    <>
      <G transform="rotate(-30 11 12)">
        <Path d="M9 2h3a4 4 0 0 1 4 4v5.5c0 2.5-3 4-5.5 4S5 14 5 11.5V6a4 4 0 0 1 4-4z" />
        <Path d="M10.5 16v6" strokeWidth={3} />
      </G>
      <Circle cx={20} cy={12} r={2} fill="currentColor" />
    </>
  ),
  tennis: (
    <>
      <Circle cx={12} cy={12} r={9.5} />
      <Path d="M5 5.5c4.5 3.5 4.5 9.5 0 13M19 5.5c-4.5 3.5-4.5 9.5 0 13" />
    </>
  ),
  tableTennis: (
    <>
      <Circle cx={10} cy={9.5} r={6.5} fill="currentColor" />
      <Path d="m14.5 15 4.5 5.5" strokeWidth={3.5} />
      <Circle cx={20.5} cy={5} r={1.5} fill="currentColor" />
    </>
  ),
  other: <Path d="M5 2.5h14v19H5zM3 12h18M12 2.5V8M12 16v5.5" />,
};

export default function SportIcon({ sport, size = 16, color = 'textMuted' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" color={colors[color]}>
      <G
        fill="none"
        stroke="currentColor"
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {SPORT_ICONS[sport]}
      </G>
    </Svg>
  );
}
