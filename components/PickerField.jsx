import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Field from './Field.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A form field whose value is chosen in a sheet. */
export default function PickerField({ label, icon, valueText, onPress, style }) {
  const { tw } = useTheme();
  return (
    <Field label={label} style={style}>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={onPress}
        style={tw`flex-row items-center gap-2 min-h-12 px-3.5 rounded-xl border border-borderStrong bg-surface`}
      >
        <Icon name={icon} size={18} color="accent" />
        <AppText style={tw`shrink`}>{valueText}</AppText>
      </Touchable>
    </Field>
  );
}
