import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TARGET } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Words } from './words';

/** `label` is what a screen reader says, where the title is short for something. */
export type Option<T> = { value: T; title: string; label?: string };

/** Equal segments, pills that share a line, small wrapping rounds, or wrapping chips with a tick box. */
type Shape = 'segment' | 'pill' | 'round' | 'box';

type ChoiceProps = {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  shape: Shape;
  chosen: boolean;
  onPress: () => void;
};

function Choice({ option: { title, label = title }, role, shape, chosen, onPress }: ChoiceProps): ReactNode {
  const palette = usePalette();
  const boxed = shape === 'box';
  const ink = !chosen ? 'text' : boxed ? 'accent' : 'onAccent';
  const backgroundColor = !chosen ? palette.input : boxed ? palette.accentWash : palette.accent;
  const borderColor = chosen ? palette.accent : palette.border;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, styles[shape], { backgroundColor, borderColor }]}
    >
      {boxed && (
        <Icon name={chosen ? 'check-square' : 'square'} size={17} color={chosen ? 'accent' : 'muted'} />
      )}
      <Words
        kind={boxed ? 'hint' : 'control'}
        color={ink}
        style={[layout.shrink, !boxed && layout.centreText]}
      >
        {title}
      </Words>
    </Tappable>
  );
}

type OneOfProps<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  shape?: Shape;
};

export function OneOf<T>({ label, options, value, onChange, shape = 'segment' }: OneOfProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, shape === 'round' && styles.wrapping]}>
      {options.map((option) => (
        <Choice
          key={option.title}
          role="radio"
          shape={shape}
          option={option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type AnyOfProps<T> = {
  options: readonly Option<T>[];
  values: readonly T[];
  onToggle: (value: T, chosen: boolean) => void;
  shape: Shape;
};

export function AnyOf<T extends string | number>({
  options,
  values,
  onToggle,
  shape,
}: AnyOfProps<T>): ReactNode {
  return (
    <View style={[styles.group, styles.wrapping]}>
      {options.map((option) => {
        const chosen = values.includes(option.value);
        return (
          <Choice
            key={option.value}
            role="checkbox"
            shape={shape}
            option={option}
            chosen={chosen}
            onPress={() => onToggle(option.value, !chosen)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  choice: {
    ...layout.centre,
    flexDirection: 'row',
    gap: 6,
    borderWidth: 1,
    borderRadius: TARGET / 2,
    paddingVertical: 6,
    paddingHorizontal: 4,
  },
  segment: { flex: 1, borderRadius: RADIUS.input },
  pill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
  round: { minWidth: TARGET + 1 },
  box: { paddingHorizontal: 12, maxWidth: '100%' },
});
