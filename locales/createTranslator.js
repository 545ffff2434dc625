import { I18n } from 'i18n-js';

import en from './en.js';
import zhHant from './zh-Hant.js';

/** Returns `t(key, parameters)` for `locale`. */
export function createTranslator(locale) {
  const i18n = new I18n({ en, 'zh-Hant': zhHant }, { locale, missingBehavior: 'error' });
  i18n.pluralization.register('zh-Hant', () => ['other']);
  // One pass, so that a name that looks like a placeholder stays as it was typed.
  i18n.interpolate = (_i18n, message, parameters) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name) => parameters[name]);
  return (key, parameters) => i18n.t(key, parameters);
}
