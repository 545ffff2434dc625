import { useState } from 'react';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { searchByName } from '../../../domain/selectors/contacts.js';
import { useTabBarClearance } from '../../../hooks/useTabBarClearance.js';
import Avatar from '../../Avatar.jsx';
import Card from '../../Card.jsx';
import Icon from '../../Icon.jsx';
import List from '../../List.jsx';
import ListMessage from '../../ListMessage.jsx';
import ListRow from '../../ListRow.jsx';
import SearchField from '../../SearchField.jsx';

/** The searchable list of contacts or groups. `formatRecord` returns a row's `title` and `detail`. */
export default function DirectoryList({ records, searchLabel, icon, formatRecord, onOpen }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        style={tw`mx-4 my-3`}
      />
      <List
        data={searchByName(records, query)}
        keyExtractor={(record) => record.id}
        keyboardDismissMode="on-drag"
        contentContainerStyle={[tw`gap-2 px-4`, { paddingBottom }]}
        ListEmptyComponent={<ListMessage message={t('contacts.noResults')} />}
        renderItem={({ item: record }) => (
          <Card>
            <ListRow
              {...formatRecord(record)}
              leading={<Avatar name={record.name} icon={icon} />}
              trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
              onPress={() => onOpen(record)}
              style={tw`px-3 py-2.5`}
            />
          </Card>
        )}
      />
    </>
  );
}
