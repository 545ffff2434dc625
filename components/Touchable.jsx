import { Pressable, StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = { minWidth: 44, minHeight: 44 };
const PRESSED_TINT = { backgroundColor: 'rgba(128, 128, 128, 0.2)' };

/**
 * The base of every control: a role, a label, a 44-point target, and pressed and disabled looks.
 * With `isBackdrop` it fills its parent, behind siblings that let touches through.
 */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  isBackdrop = false,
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
        isBackdrop && StyleSheet.absoluteFill,
        pressed && (isBackdrop ? PRESSED_TINT : { opacity: 0.65 }),
        isDisabled && { opacity: 0.45 },
      ]}
      {...pressableProps}
    />
  );
}
