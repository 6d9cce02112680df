import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-preferences';
import { dayOf, noonOf } from '@/libs/days';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Words } from '../ui/words';
import type { DayInputProps } from './day-field';
import { useInputLook } from './input-look';

/** The phone's own date picker: a dialog on Android, and the compact control on iOS. */
export function DayInput({ label, value, onChange, invalid }: DayInputProps): ReactNode {
  const look = useInputLook(invalid);
  const formats = useFormats();
  const palette = usePalette();
  const scheme = useScheme();
  const picker = {
    mode: 'date',
    value: noonOf(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayOf(picked)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Tappable
        aria-label={label}
        aria-valuetext={formats.day(value)}
        onPress={() => DateTimePickerAndroid.open(picker)}
        style={[look, layout.row]}
      >
        <Words style={layout.fill}>{formats.day(value)}</Words>
        <Icon name="calendar" color="muted" />
      </Tappable>
    );
  }
  return (
    <View style={[look, layout.row, { paddingLeft: 4 }]}>
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        accentColor={palette.accent}
      />
    </View>
  );
}
