import type { ReactNode } from 'react';
import { useFormats } from '@/hooks/use-preferences';
import type { StoredService } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { scheduleOfForm, type ServiceForm } from '@/rules/forms/service-form';
import { previewSchedule } from '@/rules/schedule-preview';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';
import { Words } from '../ui/words';

export function NextDates({
  values,
  stored,
}: {
  values: ServiceForm;
  stored: StoredService | null;
}): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const schedule = scheduleOfForm(values, stored?.service ?? null);
  if (!schedule) return null;
  const saved = stored && { schedule: stored.service, entries: stored.entriesThisMonth };
  const { nextDates, oddCountThisMonth: count } = previewSchedule(schedule, saved, today);
  return (
    <Card style={layout.tight}>
      <Words kind="name">Next dates</Words>
      <Words kind="hint" color="muted">
        {nextDates.map(formats.shortDay).join(' · ') || 'None'}
      </Words>
      {count !== null && (
        <Words kind="hint" color="warning">
          This month would have {count === 0 ? 'no entry' : `${count} entries`}.
        </Words>
      )}
    </Card>
  );
}
