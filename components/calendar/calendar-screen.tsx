import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/use-entries';
import { NoServices } from '../services/no-services';
import { openDay } from '../shell/links';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { MonthGrid } from './month-grid';
import { useShownMonth } from './use-shown-month';

export function CalendarScreen(): ReactNode {
  const [month, changeMonth] = useShownMonth();
  return (
    <Page title="Calendar">
      <Loaded query={useCalendar(month)}>
        {(view) => (
          <>
            {!view.hasServices && (
              <NoServices
                icon="calendar"
                heading="No entries yet"
                hint="Add a service, and its days are marked here."
              />
            )}
            <MonthGrid
              of="household"
              month={view.month}
              days={view.days}
              onMonth={changeMonth}
              onDay={openDay}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
