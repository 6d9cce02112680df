import type { ReactNode } from 'react';
import { useScheme } from '@/hooks/use-palette';
import type { DayInputProps } from './day-field';
import { useInputLook } from './input-look';

/** The browser's own date input. While a date is half typed its value is '', which the form refuses. */
export function DayInput({ label, value, onChange, invalid }: DayInputProps): ReactNode {
  const look = useInputLook(invalid);
  const colorScheme = useScheme();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...look,
        colorScheme,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        fontFamily: 'system-ui',
      }}
    />
  );
}
