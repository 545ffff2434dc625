import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

export default function MenuItem({ icon, isDestructive = false, ...rowProps }) {
  const { tw } = useTheme();
  const fill = isDestructive ? 'dangerSoft' : 'surfaceMuted';
  return (
    <ListRow
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={
        <View style={tw.style(`w-10 h-10 rounded-xl items-center justify-center bg-${fill}`)}>
          <Icon name={icon} color={isDestructive ? 'onDangerSoft' : 'accent'} />
        </View>
      }
      {...rowProps}
    />
  );
}
