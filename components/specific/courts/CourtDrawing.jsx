import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HALF_COURT_LINES } from '../../../constants/courtLines.js';
import { useTheme } from '../../../context/ThemeContext.jsx';

const STATE_TOKENS = {
  playing: { fill: 'courtFill', line: 'courtLine', net: 'onCourtFill' },
  free: { fill: 'accentSurface', line: 'freeCourtLine', net: 'freeCourtLine' },
  unavailable: { fill: 'surfaceMuted', line: 'closedCourtLine', net: 'closedCourtLine' },
};
const MARGIN = 8;
const NET_MARGIN = 3;

/** All markings as one path, because each SVG element is a native view. */
function createMarkingsPath(sport, { width, height }) {
  const toPoint = (x, y) =>
    `${MARGIN + (x * (width - 2 * MARGIN)) / 100} ${MARGIN + (y * (height - 2 * MARGIN)) / 100}`;
  return HALF_COURT_LINES[sport]
    .map(
      ([x1, y1, x2, y2]) =>
        `M${toPoint(x1, y1)}L${toPoint(x2, y2)}M${toPoint(x1, 100 - y1)}L${toPoint(x2, 100 - y2)}`,
    )
    .join('');
}

/** A court of `sport` seen from above, drawn for `size` and stretched to its parent, under `children`. */
export default function CourtDrawing({ sport, state, size, children }) {
  const { tw, colors } = useTheme();
  const { fill, line, net } = STATE_TOKENS[state];
  const { width, height } = size;
  return (
    <View style={tw.style(`grow rounded-xl bg-${fill}`)}>
      <View aria-hidden style={tw`absolute inset-0`}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
          fill="none"
        >
          <Path d={createMarkingsPath(sport, size)} stroke={colors[line]} strokeWidth={1.25} />
          <Path
            d={`M${NET_MARGIN} ${height / 2}H${width - NET_MARGIN}`}
            stroke={colors[net]}
            strokeWidth={2.5}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
