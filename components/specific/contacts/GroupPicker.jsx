import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { indexContacts, searchByName } from '../../../domain/selectors/contacts.js';
import { formatGroupDetail } from '../../../domain/text/groupText.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { toggleItem } from '../../../utils/collections.js';
import Avatar from '../../Avatar.jsx';
import List from '../../List.jsx';
import ListMessage from '../../ListMessage.jsx';
import ListRow from '../../ListRow.jsx';

import ContactChoice from './ContactChoice.jsx';

/** Picking a group shows its members, ticked. Picking it again unticks and hides them. */
export default function GroupPicker({ selectedIds, joinedIds, onChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { contacts, groups } = useAppStore((state) => ({
    contacts: state.contacts,
    groups: state.groups,
  }));
  const [pickedGroupIds, setPickedGroupIds] = useState([]);

  function toggleGroup({ id, memberIds }) {
    const otherIds = selectedIds.filter((contactId) => !memberIds.includes(contactId));
    const addableIds = memberIds.filter((contactId) => !joinedIds.has(contactId));
    onChange(pickedGroupIds.includes(id) ? otherIds : [...otherIds, ...addableIds]);
    setPickedGroupIds(toggleItem(pickedGroupIds, id));
  }

  function renderGroup({ item: group }) {
    const isPicked = pickedGroupIds.includes(group.id);
    return (
      <View>
        <ListRow
          title={group.name}
          detail={formatGroupDetail(t, group, contacts)}
          aria-expanded={isPicked}
          leading={<Avatar icon="people" isSelected={isPicked} />}
          onPress={() => toggleGroup(group)}
        />
        {isPicked &&
          group.memberIds.map((contactId) => (
            <ContactChoice
              key={contactId}
              contact={indexContacts(contacts).get(contactId)}
              hasJoined={joinedIds.has(contactId)}
              isChecked={selectedIds.includes(contactId)}
              onPress={() => onChange(toggleItem(selectedIds, contactId))}
              style={tw`ml-13`}
            />
          ))}
      </View>
    );
  }

  return (
    <List
      data={searchByName(groups, '')}
      keyExtractor={(group) => group.id}
      renderItem={renderGroup}
      contentContainerStyle={tw`px-5`}
      ListEmptyComponent={<ListMessage message={t('groups.createInContacts')} />}
    />
  );
}
