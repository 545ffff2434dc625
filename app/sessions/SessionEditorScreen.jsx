import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import BottomBar from '../../components/BottomBar.jsx';
import Button from '../../components/Button.jsx';
import ConfirmationSheet from '../../components/ConfirmationSheet.jsx';
import Screen from '../../components/Screen.jsx';
import ScreenHeader from '../../components/ScreenHeader.jsx';
import Section from '../../components/Section.jsx';
import CourtListFields from '../../components/specific/sessions/CourtListFields.jsx';
import RotationModeChoices from '../../components/specific/sessions/RotationModeChoices.jsx';
import SessionDetailsFields from '../../components/specific/sessions/SessionDetailsFields.jsx';
import { useActions, useOverlays } from '../../context/AppContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useTranslation } from '../../context/TranslationContext.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useSessionActions } from '../../hooks/useSessionActions.js';
import { useSessionForm } from '../../hooks/useSessionForm.js';

/** Keeps the focused input above the Save bar, which rides on the keyboard. */
const KEYBOARD_OFFSET = 120;

/** Edits the open session if the route has `isEditing`, and otherwise creates a session. */
export default function SessionEditorScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { createSession } = useActions();
  const { openSheet } = useOverlays();
  const { attemptAction, showRefusal } = useFeedback();
  const { runAction } = useSessionActions();
  const isEditing = Boolean(route.params?.isEditing);
  const form = useSessionForm(isEditing);
  const scrollViewRef = useRef(null);
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(form.isDirty && !isSaved, ({ data }) => {
    openSheet(
      <ConfirmationSheet
        title={t('discard.title')}
        message={t('discard.message')}
        dismissLabel={t('discard.keep')}
        choices={[{ label: t('discard.confirm'), onPress: () => navigation.dispatch(data.action) }]}
      />,
    );
  });

  // Navigating in the tap itself would meet the guard above before it has been lifted.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('SessionHome');
    }
  }, [isSaved, navigation]);

  function submitSessionForm() {
    Keyboard.dismiss();
    const result = isEditing
      ? runAction('editSession', form.values)
      : attemptAction(() => createSession(form.values));
    setIsSaved(form.acceptResult(result));
    if (result.refusal?.fieldErrors?.name) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else if (result.refusal?.fieldErrors) {
      showRefusal({ code: 'courtNames' });
    }
  }

  const header = (
    <ScreenHeader
      title={t(isEditing ? 'editor.editTitle' : 'editor.newTitle')}
      onBack={() => navigation.goBack()}
    />
  );
  return (
    <Screen header={header} shouldAvoidKeyboard={false}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-5 px-4 py-5`}
      >
        <Section title={t('editor.details')}>
          <SessionDetailsFields form={form} />
        </Section>
        <Section title={t('session.segments.courts')}>
          <CourtListFields form={form} />
        </Section>
        <Section hasRows title={t('editor.rotation')}>
          <RotationModeChoices
            value={form.values.rotationMode}
            onChange={(mode) => form.setValue('rotationMode', mode)}
          />
        </Section>
      </KeyboardAwareScrollView>
      <KeyboardStickyView>
        <BottomBar>
          <Button label={t('common.save')} disabled={isSaved} onPress={submitSessionForm} />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
