import { Switch, View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import ListRow from './ListRow.jsx';

/** The whole row is the control; the switch only shows its state. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            thumbColor={colors.onPrimary}
            trackColor={{ true: colors.accentBorder, false: colors.borderStrong }}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
