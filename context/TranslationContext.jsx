import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { LOCALES } from '../constants/options.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { createTranslator } from '../locales/createTranslator.js';

import { useServices } from './AppContext.js';

const TRANSLATIONS = Object.fromEntries(
  LOCALES.map((locale) => [locale, { locale, t: createTranslator(locale) }]),
);

const TranslationContext = createContext(TRANSLATIONS.en);

export function TranslationProvider({ children }) {
  const services = useServices();
  const preferredLocale = useAppStore((state) => state.preferences.locale);
  const [deviceLocale, setDeviceLocale] = useState(services.locale.getDeviceLocale);

  // Android changes the language without restarting the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setDeviceLocale(services.locale.getDeviceLocale()),
    );
    return () => subscription.remove();
  }, [services]);

  const locale = preferredLocale === 'system' ? deviceLocale : preferredLocale;
  return <TranslationContext value={TRANSLATIONS[locale]}>{children}</TranslationContext>;
}

/** Returns `{ t, locale }`. */
export function useTranslation() {
  return use(TranslationContext);
}
