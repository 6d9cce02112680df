import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorRole } from '@/constants/colors';
import { TYPE } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';

type Props = TextProps & { kind?: keyof typeof TYPE; color?: ColorRole };

/** All text, by its place in the type scale and its colour role. */
export function Words({ kind = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const palette = usePalette();
  return <Text {...props} style={[TYPE[kind] as TextStyle, { color: palette[color] }, style]} />;
}
