import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';

import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';

/** A pushed screen passes `onBack` and a `subtitle`; a tab passes the `icon` for its tile. */
export default function ScreenHeader({ title, subtitle, icon, onBack, children }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-3 px-4 pt-3 pb-3.5`}>
      {onBack ? (
        <IconButton
          icon="chevron-back"
          variant="header"
          label={t('common.back')}
          onPress={onBack}
        />
      ) : (
        <View style={tw`w-11 h-11 rounded-xl items-center justify-center bg-headerTile`}>
          {icon}
        </View>
      )}
      <View style={tw`flex-1`}>
        {!onBack && (
          <AppText variant="overline" color="onHeaderMuted" numberOfLines={1}>
            {t('common.appName')}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onHeaderMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
