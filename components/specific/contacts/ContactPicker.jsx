import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { searchByName } from '../../../domain/selectors/contacts.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { toggleItem } from '../../../utils/collections.js';
import Button from '../../Button.jsx';
import List from '../../List.jsx';
import ListMessage from '../../ListMessage.jsx';
import SearchField from '../../SearchField.jsx';

import ContactChoice from './ContactChoice.jsx';

const NO_IDS = new Set();

/** A searchable multi-select of the contacts, under an optional `header` that scrolls with it. */
export default function ContactPicker({
  selectedIds,
  joinedIds = NO_IDS,
  canSelectAll = false,
  header,
  onChange,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const allContacts = useAppStore((state) => state.contacts);
  const foundContacts = searchByName(allContacts, query);
  const addableContacts = foundContacts.filter(({ id }) => !joinedIds.has(id));
  const contacts = [...addableContacts, ...foundContacts.filter(({ id }) => joinedIds.has(id))];
  const selectedIdSet = new Set(selectedIds);
  const unselectedIds = addableContacts.map(({ id }) => id).filter((id) => !selectedIdSet.has(id));
  const canClear = unselectedIds.length === 0 && selectedIds.length > 0;

  return (
    <List
      data={contacts}
      keyExtractor={(contact) => contact.id}
      contentContainerStyle={tw`px-5`}
      ListHeaderComponent={
        <View style={tw`gap-2 pb-1`}>
          {header}
          <View style={tw`flex-row items-center gap-2`}>
            <SearchField
              label={t('contacts.search')}
              value={query}
              onChangeText={setQuery}
              style={tw`flex-1`}
            />
            {canSelectAll && (
              <Button
                variant="plainAccent"
                label={t(canClear ? 'common.selectNone' : 'common.selectAll')}
                onPress={() => onChange(canClear ? [] : [...selectedIds, ...unselectedIds])}
              />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <ListMessage message={t(query === '' ? 'contacts.emptyTitle' : 'contacts.noResults')} />
      }
      renderItem={({ item: contact }) => (
        <ContactChoice
          contact={contact}
          hasJoined={joinedIds.has(contact.id)}
          isChecked={selectedIdSet.has(contact.id)}
          onPress={() => onChange(toggleItem(selectedIds, contact.id))}
        />
      )}
    />
  );
}
