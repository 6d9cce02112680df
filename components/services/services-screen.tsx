import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ServiceTotals } from '@/actions/views/balances';
import { GUTTER } from '@/constants/sizes';
import { useFormats } from '@/hooks/use-preferences';
import { useServiceBalances } from '@/hooks/use-services';
import { sumOf } from '@/libs/lists';
import { counted } from '@/libs/text';
import { openNewService, openSettings } from '../shell/links';
import { Button } from '../ui/button';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { SwitchRow } from '../ui/switch-row';
import { NoServices } from './no-services';
import { ServiceCard } from './service-card';

const cardsOf = (rows: ServiceTotals[]): ReactNode =>
  rows.map(({ service, balance }) => <ServiceCard key={service.id} service={service} owed={balance} />);

function ArchivedServices({ rows }: { rows: ServiceTotals[] }): ReactNode {
  const formats = useFormats();
  const [shown, setShown] = useState(false);
  // An advance with one provider does not pay another.
  const due = sumOf(rows, (row) => Math.max(0, row.balance));
  const hint = counted(rows.length, 'service') + (due > 0 ? `, ${formats.money(due)} still due` : '');
  return (
    <>
      <SwitchRow label="Show archived" hint={hint} value={shown} onChange={setShown} />
      {shown && cardsOf(rows)}
    </>
  );
}

function ServiceList({ rows }: { rows: ServiceTotals[] }): ReactNode {
  if (rows.length === 0) {
    return (
      <NoServices
        icon="list"
        heading="No services yet"
        hint="Add your maid, cook, milk or newspaper. Routine days then log themselves."
      />
    );
  }
  const archived = rows.filter((row) => row.service.archived);
  return (
    <>
      {cardsOf(rows.filter((row) => !row.service.archived))}
      {archived.length > 0 && <ArchivedServices rows={archived} />}
    </>
  );
}

export function ServicesScreen(): ReactNode {
  const balances = useServiceBalances();
  return (
    <Page
      title="Services"
      action={<Button label="Settings" icon="settings" look="plain" onPress={openSettings} />}
      floating={
        !!balances.data?.length && (
          <Button label="Add service" icon="plus" look="solid" onPress={openNewService} style={styles.add} />
        )
      }
    >
      <Loaded query={balances}>{(rows) => <ServiceList rows={rows} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  add: { position: 'absolute', right: GUTTER, bottom: GUTTER, width: 56, height: 56, borderRadius: 28 },
});
