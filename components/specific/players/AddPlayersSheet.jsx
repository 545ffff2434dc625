import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectJoinedContactIds } from '../../../domain/selectors/players.js';
import { useAppStore, useSession } from '../../../hooks/useAppStore.js';
import { useContactForm } from '../../../hooks/useContactForm.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import SegmentedControl from '../../SegmentedControl.jsx';
import ContactFields from '../contacts/ContactFields.jsx';
import ContactPicker from '../contacts/ContactPicker.jsx';
import GroupPicker from '../contacts/GroupPicker.jsx';
import ImportButtons from '../roster/ImportButtons.jsx';

const TABS = ['contacts', 'groups', 'new'];

export default function AddPlayersSheet() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { runAction, runAndCloseSheets } = useSessionActions();
  const hasContacts = useAppStore((state) => state.contacts.length > 0);
  const joinedIds = useSession(selectJoinedContactIds);
  const [tab, setTab] = useState(hasContacts ? 'contacts' : 'new');
  const [selectedIds, setSelectedIds] = useState([]);
  const [isAbsent, setIsAbsent] = useState(false);
  const form = useContactForm();
  const hasTypedName = form.values.name.trim() !== '';
  const playerCount = selectedIds.length + (hasTypedName ? 1 : 0);

  function addTypedPlayer() {
    if (form.acceptResult(runAction('addPlayers', { entries: [form.values], isAbsent }))) {
      form.startNextContact();
    }
  }

  /** Adds what every tab holds, so that nothing typed or ticked on another tab is lost. */
  function addAllPlayers() {
    const entries = [
      ...selectedIds.map((contactId) => ({ contactId })),
      ...(hasTypedName ? [form.values] : []),
    ];
    const result = runAndCloseSheets('addPlayers', { entries, isAbsent });
    form.acceptResult(result);
    if (result.refusal?.fieldErrors) {
      setTab('new');
    }
  }

  const footer = (
    <>
      <ChoiceRow
        title={t('players.checkInLater')}
        isChecked={isAbsent}
        onPress={() => setIsAbsent(!isAbsent)}
        style={tw`min-h-11 py-0 -mt-2`}
      />
      <ButtonRow>
        {tab === 'new' && (
          <Button
            variant="secondary"
            label={t('contactForm.saveAndAddAnother')}
            onPress={addTypedPlayer}
            style={tw`grow`}
          />
        )}
        <Button
          label={
            playerCount === 0 || (tab === 'new' && playerCount === 1)
              ? t('common.add')
              : t('players.addCount', { count: playerCount })
          }
          isDisabled={playerCount === 0}
          onPress={addAllPlayers}
          style={tw`grow`}
        />
      </ButtonRow>
    </>
  );
  const pickerProps = { selectedIds, joinedIds, onChange: setSelectedIds };
  const importButtons = <ImportButtons target="session" />;
  return (
    <BottomSheet hasList title={t('players.add')} hasUnsavedInput={hasTypedName} footer={footer}>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`players.addTabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={tw`mx-5 mb-2`}
      />
      {tab === 'contacts' && <ContactPicker canSelectAll header={importButtons} {...pickerProps} />}
      {tab === 'groups' && <GroupPicker {...pickerProps} />}
      {tab === 'new' && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 px-5 pb-2`}>
          {importButtons}
          <ContactFields form={form} onSubmit={addTypedPlayer} />
        </ScrollView>
      )}
    </BottomSheet>
  );
}
