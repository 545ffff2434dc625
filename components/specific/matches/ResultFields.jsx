import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import FieldError from '../../FieldError.jsx';

import TeamResultCard from './TeamResultCard.jsx';

/** The score and winner controls of both teams. `form` comes from useResultForm. */
export default function ResultFields({ match, form }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row gap-2.5`}>
        <TeamResultCard side="A" playerIds={match.teamA} form={form} />
        <TeamResultCard side="B" playerIds={match.teamB} form={form} />
      </View>
      <FieldError error={form.getError('scoreA') ?? form.getError('scoreB')} />
    </View>
  );
}
