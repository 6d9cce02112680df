import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '@/constants/sizes';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a full-size target, and dimming while pressed. */
export function Tappable({ role = 'button', style, disabled, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
