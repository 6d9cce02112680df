import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Card } from './card';
import { Icon } from './icon';
import { layout } from './layout';
import { Words } from './words';

const TONES = {
  info: { icon: 'info', ink: 'accent' },
  warning: { icon: 'alert-triangle', ink: 'warning' },
  danger: { icon: 'alert-circle', ink: 'danger' },
} as const;

type Props = { tone: keyof typeof TONES; text: string; children?: ReactNode };

/** A message in the flow of a screen. Its buttons go in `children`. */
export function Notice({ tone, text, children }: Props): ReactNode {
  const palette = usePalette();
  const danger = tone === 'danger';
  return (
    <Card style={danger && { backgroundColor: palette.dangerWash }}>
      <View style={layout.row}>
        <Icon name={TONES[tone].icon} color={TONES[tone].ink} />
        <Words
          kind="hint"
          color={danger ? 'danger' : 'text'}
          role={danger ? 'alert' : undefined}
          style={layout.fill}
        >
          {text}
        </Words>
      </View>
      {children}
    </Card>
  );
}
