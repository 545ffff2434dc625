import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';

/** The middle of a court that has no match. `canStart` shows the play button on a free court. */
export default function CourtPrompt({ state, canStart }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isFree = state === 'free';
  return (
    <View style={tw`flex-1 items-center justify-center px-2`}>
      <View
        style={tw`items-center gap-2 max-w-full p-1.5 ${isFree ? 'bg-accentSurface' : 'bg-surfaceMuted'}`}
      >
        {!isFree && <Icon name="ban" size={32} color="textMuted" />}
        {isFree && canStart && (
          <View style={tw`w-15 h-15 pl-1 rounded-full items-center justify-center bg-primary`}>
            <Icon name="play" size={28} color="onPrimary" />
          </View>
        )}
        <AppText
          variant={canStart ? 'label' : 'subheading'}
          color={isFree ? 'accent' : 'textMuted'}
          style={tw`text-center`}
        >
          {t(isFree && canStart ? 'courts.startNext' : `courts.${state}`)}
        </AppText>
      </View>
    </View>
  );
}
