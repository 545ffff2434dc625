import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { HALF_COURT_LINES } from '../../../constants/courtLines.js';
import { useTheme } from '../../../context/ThemeContext.jsx';

const STATE_TOKENS = {
  playing: { fill: 'courtFill', line: 'courtLine', net: 'onCourtFill' },
  free: { fill: 'accentSurface', line: 'freeCourtLine', net: 'freeCourtLine' },
  unavailable: { fill: 'surfaceMuted', line: 'closedCourtLine', net: 'closedCourtLine' },
};
const MARGIN_PERCENT = 4.5;

function toCoordinate(playingAreaPercent) {
  return `${MARGIN_PERCENT + (playingAreaPercent * (100 - 2 * MARGIN_PERCENT)) / 100}%`;
}

/** A court of `sport` seen from above, filling its parent, with `children` over it. */
export default function CourtDrawing({ sport, state, children }) {
  const { tw, colors } = useTheme();
  const { fill, line, net } = STATE_TOKENS[state];
  const lines = HALF_COURT_LINES[sport].flatMap(([x1, y1, x2, y2]) => [
    [x1, y1, x2, y2],
    [x1, 100 - y1, x2, 100 - y2],
  ]);
  return (
    <View style={tw.style(`grow rounded-xl overflow-hidden bg-${fill}`)}>
      <View aria-hidden style={tw`absolute inset-0`}>
        <Svg width="100%" height="100%">
          {lines.map((points, index) => {
            const [x1, y1, x2, y2] = points.map(toCoordinate);
            return (
              <Line
                key={index}
                x1={x1}
                y1={y1}
                x2={x2}
                y2={y2}
                stroke={colors[line]}
                strokeWidth={1.25}
              />
            );
          })}
          <Line x1="2%" y1="50%" x2="98%" y2="50%" stroke={colors[net]} strokeWidth={2.5} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
