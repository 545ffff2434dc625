import { Pressable } from 'react-native';

const MIN_TARGET_SIZE = { minWidth: 44, minHeight: 44 };

/** The base of every control: a role, a label, a 44-point target, and pressed and disabled looks. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  if (!label) {
    throw new Error(`Touchable with role=${role} requires a label`);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        MIN_TARGET_SIZE,
        style,
        pressed && { opacity: 0.65 },
        isDisabled && { opacity: 0.45 },
      ]}
      {...pressableProps}
    />
  );
}
