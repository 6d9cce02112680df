import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { TYPE } from '@/constants/sizes';
import { problemText } from '@/hooks/problems';
import { usePalette, useScheme } from '@/hooks/use-palette';

/** Clears a page's title and a sheet's Cancel and Save. */
const BELOW_HEADER = 60;

export function Toasts(): ReactNode {
  const palette = usePalette();
  const scheme = useScheme();
  return (
    <Toaster
      position="top-center"
      theme={scheme}
      offset={useSafeAreaInsets().top + BELOW_HEADER}

      visibleToasts={1}
      toastOptions={{
        style: {
          backgroundColor: palette.input,
          borderWidth: 1,
          borderColor: palette.divider,
          paddingVertical: 10,
        },
        toastContentStyle: { alignItems: 'center' },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
        titleStyle: { ...TYPE.control, color: palette.text, flex: 1, paddingVertical: 6 },
        buttonsStyle: { marginTop: 0 },
      }}
    />
  );
}

/** For a write that has no form to show its problem in. */
export function showFailure(error: unknown, subject?: string): void {
  toast.error((subject ? `${subject}: ` : '') + problemText(error, 'write'));
}
