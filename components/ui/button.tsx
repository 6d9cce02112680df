import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { RADIUS } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Words } from './words';

const LOOKS = {
  solid: { ground: 'accent', ink: 'onAccent' },
  wash: { ground: 'accentWash', ink: 'accent' },
  card: { ground: 'card', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
  danger: { ground: 'dangerWash', ink: 'danger' },
} satisfies Record<string, { ground: ColorRole | null; ink: ColorRole }>;

export type ButtonLook = keyof typeof LOOKS;

/** `label` is what a screen reader says. A button with only an icon needs one. */
type Props = ({ title: string; label?: string } | { title?: undefined; label: string }) & {
  onPress: () => void;
  icon?: IconName;
  look?: ButtonLook;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ title, label = title, icon, look = 'wash', style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        title !== undefined && styles.titled,
        ground && { backgroundColor: palette[ground] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={title === undefined ? 22 : 17} color={ink} />}
      {title !== undefined && (
        <Words kind="control" color={ink} style={[layout.shrink, layout.centreText]}>
          {title}
        </Words>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.input,
  },
  titled: { paddingHorizontal: 14, paddingVertical: 8 },
});
