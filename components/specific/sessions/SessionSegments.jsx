import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectQueue } from '../../../domain/selectors/matches.js';
import { useSession } from '../../../hooks/useAppStore.js';
import SegmentedControl from '../../SegmentedControl.jsx';

export default function SessionSegments({ segments, value, onChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const counts = useSession((data) => ({
    queue: selectQueue(data).length,
    players: data.players.length,
  }));
  const options = segments.map((segment) => ({
    value: segment,
    label: t(`session.segments.${segment}`),
    count: counts[segment],
  }));
  return (
    <SegmentedControl options={options} value={value} onChange={onChange} style={tw`mx-4 mt-3`} />
  );
}
