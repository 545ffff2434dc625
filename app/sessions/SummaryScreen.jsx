import BottomBar from '../../components/BottomBar.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import ScreenHeader from '../../components/ScreenHeader.jsx';
import SummaryList from '../../components/specific/summary/SummaryList.jsx';
import { useOverlays, useServices } from '../../context/AppContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useTranslation } from '../../context/TranslationContext.jsx';
import { formatMatchesCsv } from '../../domain/csvExports.js';
import { selectSummary } from '../../domain/selectors/summary.js';
import { joinDetails } from '../../domain/text/formatters.js';
import { formatSummaryText } from '../../domain/text/summaryText.js';
import { useSession } from '../../hooks/useAppStore.js';
import { useFileExport } from '../../hooks/useFileExport.js';
import { useRotationContext } from '../../hooks/useRotationContext.js';
import { formatDate } from '../../utils/dates.js';

export default function SummaryScreen({ navigation }) {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useOverlays();
  const exportFile = useFileExport();
  const context = useRotationContext();
  const data = useSession((openSession) => openSession);
  const { session } = data;
  const summary = selectSummary(data, context);

  function shareSummary() {
    sharing
      .shareText(formatSummaryText({ t, locale }, session, summary))
      .catch(() => showToast({ message: t('export.shareFailed'), isError: true }));
  }

  function exportMatches() {
    exportFile(
      t('summary.fileName', { name: session.name, date: session.date }),
      'csv',
      formatMatchesCsv(data, context.contacts),
    );
  }

  const header = (
    <ScreenHeader
      title={t('summary.title')}
      subtitle={joinDetails([session.name, formatDate(session.date, 'll', locale)])}
      onBack={() => navigation.goBack()}
    />
  );
  if (summary.matchCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="stats-chart"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SummaryList summary={summary} />
      <BottomBar>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('summary.exportMatches')}
            onPress={exportMatches}
            style={tw`grow`}
          />
          <Button
            icon="share-outline"
            label={t('summary.share')}
            onPress={shareSummary}
            style={tw`grow`}
          />
        </ButtonRow>
      </BottomBar>
    </Screen>
  );
}
