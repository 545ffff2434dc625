import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../../constants/limits.js';
import { useActions, useOverlays, useServices } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useAppStore } from '../../../hooks/useAppStore.js';
import Button from '../../Button.jsx';
import Field from '../../Field.jsx';
import Section from '../../Section.jsx';
import Stepper from '../../Stepper.jsx';
import SwitchRow from '../../SwitchRow.jsx';

const RATE_STEPS_PER_UNIT = 10;

export default function AnnouncementSettings() {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { speech } = useServices();
  const { setPreferences } = useActions();
  const { showAnnouncement, showToast } = useOverlays();
  const { announce, speechRate } = useAppStore((state) => state.preferences);

  function stepRate(step) {
    const rate = Math.round(speechRate * RATE_STEPS_PER_UNIT + step) / RATE_STEPS_PER_UNIT;
    setPreferences({ speechRate: Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, rate)) });
  }

  async function testVoice() {
    const text = t('settings.testPhrase');
    speech.stop();
    showAnnouncement([text]);
    if (!(await speech.speak(text, { locale, rate: speechRate }))) {
      showToast({ message: t('settings.noVoice'), isError: true });
    }
  }

  return (
    <Section title={t('settings.announcements')}>
      <SwitchRow
        title={t('settings.announce')}
        detail={t('settings.announceDetail')}
        isOn={announce}
        onChange={(isOn) => setPreferences({ announce: isOn })}
        style={tw`py-0`}
      />
      <Stepper
        label={t('settings.speechRate')}
        valueText={`${speechRate.toFixed(1)}×`}
        canDecrease={speechRate > MIN_SPEECH_RATE}
        canIncrease={speechRate < MAX_SPEECH_RATE}
        onStep={stepRate}
      />
      <Field hint={t('settings.silentSwitch')}>
        <Button
          isCompact
          variant="soft"
          icon="volume-high"
          label={t('settings.testVoice')}
          onPress={testVoice}
        />
      </Field>
    </Section>
  );
}
