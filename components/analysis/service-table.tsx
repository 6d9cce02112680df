import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServiceTotals } from '@/actions/views/balances';
import { useFormats } from '@/hooks/use-preferences';
import { markedName } from '../services/service-text';
import { Card, Divider } from '../ui/card';
import { Words } from '../ui/words';

function TableRow({
  row: { service, units, visits, cost, paid, balance },
}: {
  row: ServiceTotals;
}): ReactNode {
  const formats = useFormats();
  const cells = [
    ['Cost', formats.money(cost)],
    ['Paid', formats.money(paid)],
    [balance < 0 ? 'Advance' : 'Due', formats.money(Math.abs(balance))],
    ['Units', formats.quantity(units, service.unitLabel)],
    ['Visits', formats.number(visits)],
  ];
  const name = markedName(service);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${cells.map((cell) => cell.join(' ')).join(', ')}`}
      style={styles.row}
    >
      <Words kind="name" style={styles.name}>
        {name}
      </Words>
      {cells.map(([heading, value]) => (
        <View key={heading} style={styles.cell}>
          <Words kind="caption" color="muted">
            {heading}
          </Words>
          <Words kind="number">{value}</Words>
        </View>
      ))}
    </View>
  );
}

/** Five columns of money do not fit a phone, so each service's figures wrap under its name. */
export function ServiceTable({ rows }: { rows: ServiceTotals[] }): ReactNode {
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.service.id}>
          {index > 0 && <Divider />}
          <TableRow row={row} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  name: { width: '100%' },
  cell: { minWidth: '33.3%', maxWidth: '100%', paddingEnd: 6 },
});
