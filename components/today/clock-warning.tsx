import type { ReactNode } from 'react';
import { removeFutureEntries } from '@/actions/clock';
import type { ClockNotice } from '@/actions/views/day';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-preferences';
import { counted } from '@/libs/text';
import { showFailure } from '../feedback/toasts';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

export function ClockWarning({ notice: { entries, cost, canRewind } }: { notice: ClockNotice }): ReactNode {
  const act = useAction();
  const formats = useFormats();
  const ahead = `${counted(entries, 'automatic entry', 'automatic entries')} (${formats.money(cost)})`;
  const text = [
    "The phone's date went back. If today's date is wrong, correct it in the phone's settings.",
    ...(entries > 0
      ? [`If it is right, you can remove ${ahead} logged for days that have not come yet.`]
      : []),
  ].join(' ');
  return (
    <Notice tone="warning" text={text}>
      {canRewind && (
        <Button
          title={entries > 0 ? `Remove ${counted(entries, 'entry', 'entries')}` : 'The date is right'}
          onPress={() => void act(removeFutureEntries).catch(showFailure)}
        />
      )}
    </Notice>
  );
}
