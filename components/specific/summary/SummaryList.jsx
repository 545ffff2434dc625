import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import List from '../../List.jsx';
import SegmentedControl from '../../SegmentedControl.jsx';

import { CourtUseHeader, CourtUseRow } from './CourtUseRow.jsx';
import { FairnessHeader, FairnessRow } from './FairnessRow.jsx';
import { StandingHeader, StandingRow } from './StandingRow.jsx';
import SummaryFigures from './SummaryFigures.jsx';

const VIEWS = {
  standings: { Header: StandingHeader, Row: StandingRow, getRows: (summary) => summary.standings },
  fairness: {
    Header: FairnessHeader,
    Row: FairnessRow,
    getRows: (summary) =>
      [...summary.standings].sort(
        (first, second) => second.gameCount - first.gameCount || first.waitMs - second.waitMs,
      ),
  },
  courtUse: { Header: CourtUseHeader, Row: CourtUseRow, getRows: (summary) => summary.courts },
};

export default function SummaryList({ summary }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [view, setView] = useState('standings');
  const { Header, Row, getRows } = VIEWS[view];
  const cardStyle = tw`px-4 border-border bg-surface border-l border-r`;
  return (
    <List
      data={getRows(summary)}
      keyExtractor={(row) => row.id}
      initialNumToRender={30}
      contentContainerStyle={tw`p-4`}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          <SummaryFigures summary={summary} />
          <SegmentedControl
            options={Object.keys(VIEWS).map((value) => ({ value, label: t(`summary.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <View style={[cardStyle, tw`pt-3 pb-1 border-t rounded-t-2xl`]}>
            <Header />
          </View>
        </View>
      }
      ListFooterComponent={<View style={[cardStyle, tw`h-4 border-b rounded-b-2xl`]} />}
      renderItem={({ item }) => (
        <View style={cardStyle}>
          <Row row={item} summary={summary} />
        </View>
      )}
    />
  );
}
