import Field from './Field.jsx';
import Input from './Input.jsx';

export default function TextField({ label, hint, error, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} hasError={Boolean(error)} returnKeyType="done" {...inputProps} />
    </Field>
  );
}
