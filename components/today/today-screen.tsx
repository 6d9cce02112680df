import type { ReactNode } from 'react';
import type { DayRow, TodayView } from '@/actions/views/day';
import { useTodayView } from '@/hooks/use-entries';
import { useFormats } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { NoServices } from '../services/no-services';
import { openAway } from '../shell/links';
import { Button } from '../ui/button';
import { Section } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { ClockWarning } from './clock-warning';
import { TodayCard } from './today-card';
import { TodayNote } from './today-note';

const cardsOf = (rows: DayRow[]): ReactNode =>
  rows.map((row) => <TodayCard key={row.service.id} row={row} />);

function TodayList({ rows, clockNotice }: TodayView): ReactNode {
  if (rows.length === 0) {
    return (
      <NoServices
        icon="sun"
        heading="Nothing to log yet"
        hint="Add a service, and each day's visits and deliveries appear here."
      />
    );
  }
  const listed = rows.filter((row) => row.due || row.entry);
  const others = rows.filter((row) => !row.due && !row.entry && !row.service.archived);
  return (
    <>
      {clockNotice && <ClockWarning notice={clockNotice} />}
      <TodayNote />
      {listed.length > 0 ? cardsOf(listed) : <Notice tone="info" text="Nothing is scheduled today." />}
      {others.length > 0 && <Section title="Not due today">{cardsOf(others)}</Section>}
    </>
  );
}

export function TodayScreen(): ReactNode {
  const view = useTodayView();
  const canBeAway = view.data?.rows.some((row) => !row.service.archived);
  return (
    <Page
      title="Today"
      subtitle={useFormats().longDay(useToday())}
      action={canBeAway && <Button title="Away" icon="briefcase" look="card" onPress={() => openAway()} />}
    >
      <Loaded query={view}>{(today) => <TodayList {...today} />}</Loaded>
    </Page>
  );
}
