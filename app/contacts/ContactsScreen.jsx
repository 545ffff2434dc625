import { useState } from 'react';

import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Icon from '../../components/Icon.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import ScreenHeader from '../../components/ScreenHeader.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import ContactSheet from '../../components/specific/contacts/ContactSheet.jsx';
import ContactsMenuSheet from '../../components/specific/contacts/ContactsMenuSheet.jsx';
import DirectoryList from '../../components/specific/contacts/DirectoryList.jsx';
import GroupSheet from '../../components/specific/contacts/GroupSheet.jsx';
import ImportButtons from '../../components/specific/roster/ImportButtons.jsx';
import { useOverlays } from '../../context/AppContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useTranslation } from '../../context/TranslationContext.jsx';
import { formatContact } from '../../domain/text/contactText.js';
import { formatGroupDetail } from '../../domain/text/groupText.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useTabBarClearance } from '../../hooks/useTabBarClearance.js';

function ContactsPane({ contacts }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const bottomPadding = useTabBarClearance();
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="people"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage')}
        bottomPadding={bottomPadding}
      >
        <Button
          icon="person-add"
          label={t('contacts.addFirst')}
          onPress={() => openSheet(<ContactSheet />)}
        />
        <ImportButtons target="contacts" />
      </EmptyState>
    );
  }
  return (
    <DirectoryList
      records={contacts}
      searchLabel={t('contacts.search')}
      formatRecord={(contact) => formatContact(t, contact, contacts)}
      onOpen={(contact) => openSheet(<ContactSheet contact={contact} />)}
    />
  );
}

function GroupsPane({ contacts, groups }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const bottomPadding = useTabBarClearance();
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="link"
        title={t('groups.emptyTitle')}
        message={t('groups.emptyMessage')}
        bottomPadding={bottomPadding}
      >
        <Button
          icon="add"
          label={t('groups.createFirst')}
          onPress={() => openSheet(<GroupSheet />)}
        />
      </EmptyState>
    );
  }
  return (
    <DirectoryList
      records={groups}
      icon="people"
      searchLabel={t('groups.search')}
      formatRecord={(group) => ({
        title: group.name,
        detail: formatGroupDetail(t, group, contacts),
      })}
      onOpen={(group) => openSheet(<GroupSheet group={group} />)}
    />
  );
}

export default function ContactsScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const contacts = useAppStore((state) => state.contacts);
  const groups = useAppStore((state) => state.groups);
  const [tab, setTab] = useState('players');
  const isPlayersTab = tab === 'players';

  const header = (
    <ScreenHeader
      title={t('contacts.title')}
      icon={<Icon name="people" size={24} color="onHeader" />}
    >
      <IconButton
        icon="swap-vertical"
        variant="header"
        label={t('contacts.importExport')}
        onPress={() => openSheet(<ContactsMenuSheet />)}
      />
      <IconButton
        icon="add"
        variant="headerAction"
        label={t(isPlayersTab ? 'contacts.new' : 'groups.new')}
        onPress={() => openSheet(isPlayersTab ? <ContactSheet /> : <GroupSheet />)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <SegmentedControl
        options={[
          { value: 'players', label: t('session.segments.players'), count: contacts.length },
          { value: 'groups', label: t('groups.title'), count: groups.length },
        ]}
        value={tab}
        onChange={setTab}
        style={tw`mx-4 mt-3`}
      />
      {isPlayersTab ? (
        <ContactsPane contacts={contacts} />
      ) : (
        <GroupsPane contacts={contacts} groups={groups} />
      )}
    </Screen>
  );
}
