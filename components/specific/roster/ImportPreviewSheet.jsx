import { useState } from 'react';
import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { joinDetails } from '../../../domain/text/formatters.js';
import { useContactActions } from '../../../hooks/useContactActions.js';
import { useImportPreview } from '../../../hooks/useImportPreview.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import List from '../../List.jsx';
import Notice from '../../Notice.jsx';
import SectionTitle from '../../SectionTitle.jsx';

import ImportRow from './ImportRow.jsx';
import ImportRowSheet from './ImportRowSheet.jsx';
import SkippedLineRow from './SkippedLineRow.jsx';

const SKIPPED_TITLE_ITEM = { key: 'skippedTitle' };

/** Shows what `roster` would change, before anything changes. `isBlocked` disables the import. */
export default function ImportPreviewSheet({
  target,
  roster,
  subtitle,
  notice,
  isBlocked,
  hasTypedText,
  headerAction,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet, closeAllSheets } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();
  const runContactAction = useContactActions();
  const preview = useImportPreview(roster, target);
  const { rows, skippedLines, plan, unlistedPlayerIds } = preview;
  const [isAbsent, setIsAbsent] = useState(preview.isEveryoneAbsent);
  const [shouldMarkUnlisted, setShouldMarkUnlisted] = useState(true);
  const tickedCount = rows.filter((row) => row.isTicked).length;
  const isSession = target === 'session';

  function editRow(row) {
    openSheet(
      <ImportRowSheet row={row} onSave={(changes) => preview.updateRow(row.key, changes)} />,
    );
  }

  function submitImport() {
    const { entries, listedPlayerIds, addedCount, unresolvedRow } = plan;
    if (unresolvedRow) {
      editRow(unresolvedRow);
    } else if (isSession) {
      runAndCloseSheets('importPlayers', {
        entries,
        isAbsent,
        listedPlayerIds,
        unlistedPlayerIds: shouldMarkUnlisted ? unlistedPlayerIds : [],
      });
    } else if (
      !runContactAction(
        'importContacts',
        { entries },
        t('contacts.imported', { count: addedCount }),
      ).refusal
    ) {
      closeAllSheets();
    }
  }

  function renderItem({ item }) {
    if (item === SKIPPED_TITLE_ITEM) {
      return <SectionTitle title={t('roster.skippedLines')} style={tw`pt-4 pb-1`} />;
    }
    if (item.lineNumber !== undefined) {
      return <SkippedLineRow line={item} onAdd={preview.addSkippedLine} />;
    }
    return (
      <ImportRow
        row={item}
        onToggle={() => preview.updateRow(item.key, { isTicked: !item.isTicked })}
        onEdit={editRow}
      />
    );
  }

  const optionStyle = tw`min-h-11 py-0`;
  const footer = (
    <>
      {isSession && (
        <View style={tw`-mt-2`}>
          {unlistedPlayerIds.length > 0 && (
            <ChoiceRow
              title={t('roster.markUnlisted', { count: unlistedPlayerIds.length })}
              isChecked={shouldMarkUnlisted}
              onPress={() => setShouldMarkUnlisted(!shouldMarkUnlisted)}
              style={optionStyle}
            />
          )}
          <ChoiceRow
            title={t('players.checkInLater')}
            isChecked={isAbsent}
            onPress={() => setIsAbsent(!isAbsent)}
            style={optionStyle}
          />
        </View>
      )}
      <Button
        label={
          plan.addedCount > 0
            ? t(isSession ? 'players.addCount' : 'contacts.addCount', { count: plan.addedCount })
            : t('roster.apply')
        }
        isDisabled={isBlocked || tickedCount === 0}
        onPress={submitImport}
      />
    </>
  );

  return (
    <BottomSheet
      hasList
      title={t('roster.previewTitle')}
      subtitle={joinDetails([
        t('roster.tickedCount', { ticked: tickedCount, total: rows.length }),
        skippedLines.length > 0 && t('roster.skippedCount', { count: skippedLines.length }),
        subtitle,
      ])}
      headerAction={headerAction}
      hasUnsavedInput={hasTypedText || preview.hasEdits}
      footer={footer}
    >
      <List
        data={skippedLines.length > 0 ? [...rows, SKIPPED_TITLE_ITEM, ...skippedLines] : rows}
        keyExtractor={(item) => item.key ?? `skipped:${item.lineNumber}`}
        initialNumToRender={20}
        renderItem={renderItem}
        contentContainerStyle={tw`px-5`}
        ListHeaderComponent={
          <View style={tw`gap-2`}>
            {notice}
            {rows.length === 0 && <Notice message={t('roster.noPlayers')} />}
          </View>
        }
      />
    </BottomSheet>
  );
}
