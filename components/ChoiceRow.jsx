import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A row with `role` checkbox or radio. */
export default function ChoiceRow({ role = 'checkbox', isChecked, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={
        <Icon
          name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={26}
          color={isChecked ? 'accent' : 'borderStrong'}
        />
      }
      {...rowProps}
    />
  );
}
