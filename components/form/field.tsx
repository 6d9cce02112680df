import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { Words } from '../ui/words';
import { useInputLook } from './input-look';

/** Scrolls a field with a problem into view. A form provides a new one for each refused save. */
export const RevealContext = createContext<((field: View) => void) | null>(null);

export type FieldProps = {
  label: string;
  problem?: string;
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Field({
  label,
  problem,
  hideLabel,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (problem && view.current) reveal?.(view.current);
  }, [problem, reveal]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <Words kind="label" color="muted">
          {label}
        </Words>
      )}
      {children}
      {!!problem && (
        <Words kind="detail" color="danger" role="alert">
          {problem}
        </Words>
      )}
    </View>
  );
}

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onChange'> & { onChange: (text: string) => void };

export function TextField({
  label,
  problem,
  hideLabel,
  style,
  onChange,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const scheme = useScheme();
  const look = useInputLook(!!problem);
  return (
    <Field {...{ label, problem, hideLabel, style }}>
      <TextInput
        {...input}
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={palette.muted}
        keyboardAppearance={scheme}
        style={[look, styles.input]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { paddingVertical: 12, textAlignVertical: 'top' },
});
