import { useOverlays } from '../context/AppContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';

import AppText from './AppText.jsx';
import BottomSheet from './BottomSheet.jsx';
import Button from './Button.jsx';

/** Asks before an action. Each choice is `{ label, variant?, onPress }` and closes every sheet. */
export default function ConfirmationSheet({ title, message, choices, dismissLabel }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { closeSheet, closeAllSheets } = useOverlays();
  return (
    <BottomSheet title={title}>
      <AppText color="textMuted" style={tw`mb-2`}>
        {message}
      </AppText>
      {choices.map(({ label, variant = 'danger', onPress }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => {
            closeAllSheets();
            onPress();
          }}
        />
      ))}
      <Button variant="secondary" label={dismissLabel ?? t('common.goBack')} onPress={closeSheet} />
    </BottomSheet>
  );
}
