import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../../constants/layout.js';
import { useFontScale } from '../../../context/TextScaleContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { fitFontSize } from '../../../utils/textFit.js';
import AppText from '../../AppText.jsx';

const MIN_FONT_SIZE = 18;
const LINE_HEIGHT_RATIO = 1.3;
const TEAM_HEIGHT_RATIO = 0.44;
const HORIZONTAL_PADDING = 16;

/** A team on each side of the net, as large as `size` and `maxFontSize` allow. */
export default function CourtTeams({ namesA, namesB, size, maxFontSize }) {
  const { tw } = useTheme();
  const fontScale = useFontScale();
  const nameHeight = (size.height * TEAM_HEIGHT_RATIO) / namesA.length;
  const fontSize = fitFontSize([...namesA, ...namesB], size.width - HORIZONTAL_PADDING, {
    min: MIN_FONT_SIZE,
    max: Math.min(maxFontSize, nameHeight / LINE_HEIGHT_RATIO),
  });
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  // A name that already fills the court grows no further with the system text size.
  const maxFontScale = Math.max(1, (MIN_FONT_SIZE * fontScale) / fontSize);
  const lineCount = Math.max(1, Math.floor(nameHeight / (lineHeight * maxFontScale)));

  const renderTeam = (names) => (
    <View
      style={[tw`grow items-center justify-center gap-0.5 p-1`, { minHeight: size.height / 2 }]}
    >
      {names.map((name, index) => (
        <AppText
          key={index}
          variant="subheading"
          color="onCourtFill"
          numberOfLines={lineCount}
          maxFontSizeMultiplier={maxFontScale}
          style={[tw`max-w-full px-1 text-center bg-courtFill`, { fontSize, lineHeight }]}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
  return (
    <Animated.View entering={FadeIn.duration(2 * MOTION_DURATION_MS)} style={tw`grow`}>
      {renderTeam(namesA)}
      {renderTeam(namesB)}
    </Animated.View>
  );
}
