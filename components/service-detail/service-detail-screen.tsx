import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServiceMonth } from '@/actions/views/service-month';
import { useFormats, usePreferences, type Preferences } from '@/hooks/use-preferences';
import { useServiceMonth } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import type { Day, Month } from '@/libs/days';
import type { Service } from '@/rules/records';
import { AwayList } from '../away/away-list';
import { MonthGrid } from '../calendar/month-grid';
import { useShownMonth } from '../calendar/use-shown-month';
import { priceText, scheduleText } from '../services/service-text';
import {
  openEntry,
  openNewPayment,
  openPaymentHistory,
  openServiceEdit,
  SERVICE_GONE,
  useLinkParam,
} from '../shell/links';
import { Button } from '../ui/button';
import { Card, Section } from '../ui/card';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { TotalsCard } from '../ui/totals-card';
import { Words } from '../ui/words';
import { ArchivedNotice } from './archived-notice';
import { StatementCard } from './statement-card';

function termsText(service: Service, today: Day, preferences: Preferences): string {
  const { formats } = preferences;
  return [
    priceText(service, service.unitLabel, formats),
    scheduleText(service, preferences),
    ...(service.startDate > today ? [`From ${formats.day(service.startDate)}`] : []),
    ...(service.endDate ? [`Until ${formats.day(service.endDate)}`] : []),
    ...(service.autoLog ? [] : ['Auto-log off']),
  ].join(' · ');
}

function Details({
  view,
  onMonth,
}: {
  view: ServiceMonth;
  onMonth: (change: (month: Month) => Month) => void;
}): ReactNode {
  const formats = useFormats();
  const { service, subtasks, month, totals, flagged } = view;
  return (
    <>
      {service.archived && <ArchivedNotice service={service} />}
      <TotalsCard
        main={{ name: 'Balance today', value: formats.balance(view.owed) }}
        figures={[
          { name: `${formats.shortMonth(month)} cost`, value: formats.money(totals.cost) },
          { name: `${formats.shortMonth(month)} balance`, value: formats.balance(totals.balance) },
        ]}
      />
      <View style={layout.wrap}>
        <Button
          title="Add payment"
          look="card"
          onPress={() => openNewPayment(service.id, month)}
          style={styles.grow}
        />
        <Button
          title="Payment history"
          look="card"
          onPress={() => openPaymentHistory(service.id)}
          style={styles.grow}
        />
      </View>
      <MonthGrid
        of="service"
        month={month}
        days={view.days}
        onMonth={onMonth}
        onDay={(date) => openEntry(service.id, date)}
      />
      {flagged.length > 0 && (
        <Notice
          tone="warning"
          text={`Logged by hand outside this service's dates, and still counted: ${flagged.map(formats.shortDay).join('; ')}.`}
        />
      )}
      <Section title={`Statement for ${formats.month(month)}`}>
        <StatementCard view={view} />
      </Section>
      {subtasks.length > 0 && (
        <Section title="Subtasks">
          <Card>
            {subtasks.map(({ id, title }) => (
              <Words key={id}>{title}</Words>
            ))}
          </Card>
        </Section>
      )}
      {service.away.length > 0 && <AwayList service={service} />}
    </>
  );
}

export function ServiceDetailScreen(): ReactNode {
  const preferences = usePreferences();
  const today = useToday();
  const [month, changeMonth] = useShownMonth();
  const query = useServiceMonth(useLinkParam('id'), month);
  const service = query.data?.service;
  return (
    <Page
      pushed
      title={service?.name ?? ''}
      subtitle={service && termsText(service, today, preferences)}
      action={
        service &&
        !service.archived && <Button title="Edit" look="plain" onPress={() => openServiceEdit(service.id)} />
      }
    >
      <Loaded query={query} missing={SERVICE_GONE}>
        {(view) => <Details view={view} onMonth={changeMonth} />}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
