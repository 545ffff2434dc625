import { useTheme } from '../context/ThemeContext.jsx';

import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const VARIANTS = {
  secondary: { fill: 'surfaceMuted', icon: 'text' },
  soft: { fill: 'accentSoft', icon: 'onAccentSoft' },
  plain: { icon: 'textMuted' },
  header: { fill: 'headerButton', icon: 'onHeader' },
  headerAction: { fill: 'headerAction', icon: 'onHeaderAction' },
};

export default function IconButton({ icon, variant = 'secondary', style, ...touchableProps }) {
  const { tw, colors } = useTheme();
  const tokens = VARIANTS[variant];
  return (
    <Touchable
      style={[
        tw`w-11 h-11 rounded-full items-center justify-center`,
        { backgroundColor: colors[tokens.fill] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={tokens.icon} />
    </Touchable>
  );
}
