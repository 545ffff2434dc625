import Ionicons from '@expo/vector-icons/Ionicons.js';

import { useTheme } from '../context/ThemeContext.jsx';

/** A decorative Ionicon. `color` is a color token. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
