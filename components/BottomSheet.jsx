import { use, useEffect, useState } from 'react';
import { Keyboard, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlays, useServices } from '../context/AppContext.js';
import { IsTopSheetContext } from '../context/SheetContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';
import { useSlideIn } from '../hooks/useSlideIn.js';

import AppText from './AppText.jsx';
import Button from './Button.jsx';
import IconButton from './IconButton.jsx';
import Notice from './Notice.jsx';

/** With less height than this above the keyboard, the header and footer give way to the inputs. */
const MIN_FRAME_HEIGHT = 380;

/**
 * The frame of a sheet that `openSheet` shows. Its content scrolls above a fixed `footer`; with
 * `hasList` it takes the full height and the content scrolls itself. With `hasUnsavedInput`,
 * dismissing asks first.
 */
export default function BottomSheet({
  title,
  subtitle,
  headerAction,
  footer,
  hasList = false,
  hasUnsavedInput = false,
  children,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { backButton } = useServices();
  const { closeSheet } = useOverlays();
  const insets = useSafeAreaInsets();
  const isTopSheet = use(IsTopSheetContext);
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isCramped = keyboardHeight > 0 && height - keyboardHeight < MIN_FRAME_HEIGHT;
  const slideInStyle = useSlideIn();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestDismissal() {
    Keyboard.dismiss();
    if (hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
    return true;
  }

  useEffect(() => (isTopSheet ? backButton.subscribe(requestDismissal) : undefined));

  return (
    <View style={[tw`flex-1 justify-end`, { paddingTop: insets.top + 16 }]}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={requestDismissal}
        style={tw`absolute inset-0`}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestDismissal}
        style={[
          tw`shrink w-full max-w-140 self-center rounded-t-3xl bg-surface`,
          hasList && tw`grow max-h-220`,
          isCramped && tw`pt-2`,
          { paddingBottom: Math.max(insets.bottom, 12) },
          slideInStyle,
        ]}
      >
        <View style={isCramped ? tw`hidden` : tw`flex-row items-center gap-2 px-5 pt-4 pb-2`}>
          <View style={tw`flex-1`}>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {headerAction}
          <IconButton icon="close" label={t('common.close')} onPress={requestDismissal} />
        </View>
        {isConfirmingDiscard && hasUnsavedInput && (
          <Notice message={t('discard.title')} style={tw`mx-5 mb-2`}>
            <Button
              isCompact
              variant="surface"
              label={t('discard.keep')}
              onPress={() => setIsConfirmingDiscard(false)}
            />
            <Button isCompact variant="danger" label={t('discard.confirm')} onPress={closeSheet} />
          </Notice>
        )}
        {hasList ? (
          <View style={tw`flex-1 pt-1`}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={tw`grow-0`}
            contentContainerStyle={tw`gap-3 px-5 pt-1 pb-1`}
          >
            {children}
          </ScrollView>
        )}
        {footer && !isCramped && (
          <View style={[tw`gap-1 px-5 pt-3`, hasList && tw`border-t border-border`]}>{footer}</View>
        )}
      </Animated.View>
    </View>
  );
}
