import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import Card from './Card.jsx';
import SectionTitle from './SectionTitle.jsx';

/** A titled card of a form or of Settings. `hasRows` suits children that bring their own spacing. */
export default function Section({ title, hasRows = false, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2.5`}>
      <SectionTitle title={title} />
      <Card style={hasRows ? tw`px-4 py-2` : tw`gap-4 p-4`}>{children}</Card>
    </View>
  );
}
