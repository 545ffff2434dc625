import { useIsFocused } from '@react-navigation/native';

import { useActions } from '../context/AppContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';
import { formatList } from '../domain/text/formatters.js';
import { useAppStore } from '../hooks/useAppStore.js';

import Button from './Button.jsx';
import Notice from './Notice.jsx';

function formatUnreadableKeys(t, keys) {
  const collectionNames = new Set(keys.map((key) => key.split(':')[0]));
  return formatList(
    t,
    [...collectionNames].map((name) =>
      t(`storage.collections.${name}`, { defaults: [{ scope: 'storage.collections.other' }] }),
    ),
  );
}

/** Tells the host about a failed write, and about stored data that could not be read. */
export default function StorageNotices() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { retrySave, dismissUnreadableKeys } = useActions();
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const unreadableKeys = useAppStore((state) => state.unreadableKeys);
  if (!useIsFocused()) {
    return null;
  }
  return (
    <>
      {hasSaveFailed && (
        <Notice
          tone="danger"
          title={t('storage.saveFailed')}
          message={t('storage.saveFailedMessage')}
          style={tw`mx-4 mt-3`}
        >
          <Button
            isCompact
            variant="danger"
            label={t('common.retry')}
            onPress={() => retrySave()}
          />
        </Notice>
      )}
      {unreadableKeys.length > 0 && (
        <Notice
          title={t('storage.unreadable', { items: formatUnreadableKeys(t, unreadableKeys) })}
          message={t('storage.unreadableMessage')}
          style={tw`mx-4 mt-3`}
        >
          <Button
            isCompact
            variant="surface"
            label={t('common.ok')}
            onPress={dismissUnreadableKeys}
          />
        </Notice>
      )}
    </>
  );
}
