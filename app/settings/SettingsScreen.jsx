import { ScrollView, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Field from '../../components/Field.jsx';
import Icon from '../../components/Icon.jsx';
import Screen from '../../components/Screen.jsx';
import ScreenHeader from '../../components/ScreenHeader.jsx';
import Section from '../../components/Section.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import AnnouncementSettings from '../../components/specific/settings/AnnouncementSettings.jsx';
import DataSettings from '../../components/specific/settings/DataSettings.jsx';
import { APPEARANCES, LOCALES } from '../../constants/options.js';
import { useActions, useServices } from '../../context/AppContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useTranslation } from '../../context/TranslationContext.jsx';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTabBarClearance } from '../../hooks/useTabBarClearance.js';

function PreferenceField({ name, values }) {
  const { t } = useTranslation();
  const { setPreferences } = useActions();
  const currentValue = useAppStore((state) => state.preferences[name]);
  const label = t(`settings.${name}`);
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: t(`settings.options.${value}`) }))}
        value={currentValue}
        onChange={(value) => setPreferences({ [name]: value })}
      />
    </Field>
  );
}

export default function SettingsScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const paddingBottom = useTabBarClearance();
  const header = (
    <ScreenHeader
      title={t('settings.title')}
      icon={<Icon name="settings" size={24} color="onHeader" />}
    />
  );
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={[tw`gap-5 px-4 pt-5`, { paddingBottom }]}>
        <Section title={t('settings.general')}>
          <PreferenceField name="appearance" values={APPEARANCES} />
          <PreferenceField name="locale" values={['system', ...LOCALES]} />
        </Section>
        <AnnouncementSettings />
        <DataSettings />
        <View style={tw`items-center gap-0.5 px-4`}>
          <AppText variant="label">{t('settings.version', { version: appVersion })}</AppText>
          <AppText variant="caption" color="textMuted" style={tw`text-center`}>
            {t('settings.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
