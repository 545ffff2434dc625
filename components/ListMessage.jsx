import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';

/** Takes the position of a list's rows when a search or a filter leaves none. */
export default function ListMessage({ message }) {
  const { tw } = useTheme();
  return (
    <AppText color="textMuted" style={tw`px-4 py-10 text-center`}>
      {message}
    </AppText>
  );
}
