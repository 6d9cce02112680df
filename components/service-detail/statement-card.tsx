import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ServiceMonth } from '@/actions/views/service-month';
import { useFormats } from '@/hooks/use-preferences';
import type { Formats } from '@/libs/formats';
import { counted } from '@/libs/text';
import type { StatementLine } from '@/rules/statement';
import { Card, Divider } from '../ui/card';
import { layout } from '../ui/layout';
import { Words } from '../ui/words';

function lineText(line: StatementLine, unitLabel: string, formats: Formats): string {
  switch (line.kind) {
    case 'broughtForward':
      return 'Brought forward';
    case 'fixedRate':
      return 'Monthly rate';
    case 'skipped':
      return `${counted(line.days, 'day')} skipped`;
    case 'override':
      return `${formats.shortDay(line.date)}, ${line.amount < 0 ? 'deduction' : 'set by hand'}`;
    case 'payment':
      return `Paid on ${formats.shortDay(line.date)}`;
    case 'likeDays': {
      const rate = formats.money(line.price.rate);
      return {
        perUnit: `${counted(line.days, 'day')} × ${formats.quantity(line.qty, unitLabel)} × ${rate}`,
        perVisit: `${counted(line.days, 'visit')} × ${rate}`,
        fixedMonthly: `${counted(line.days, 'day')} attended`,
      }[line.price.billingMode];
    }
  }
}

function Line({ text, amount, total }: { text: string; amount: string; total?: boolean }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${text}: ${amount}`} style={layout.ledger}>
      <Words kind={total ? 'name' : 'hint'} style={layout.ledgerText}>
        {text}
      </Words>
      <Words kind={total ? 'amount' : 'number'} style={layout.ledgerAmount}>
        {amount}
      </Words>
    </View>
  );
}

export function StatementCard({
  view: { service, statement, settledLater },
}: {
  view: ServiceMonth;
}): ReactNode {
  const formats = useFormats();
  return (
    <Card>
      {statement.lines.map((line, index) => (
        <Line
          key={index}
          text={lineText(line, service.unitLabel, formats)}
          amount={formats.money(line.amount)}
        />
      ))}
      <Divider />
      <Line total text="Closing balance" amount={formats.balance(statement.closing)} />
      {settledLater && (
        <Words kind="status" color="success">
          Settled by a later payment
        </Words>
      )}
    </Card>
  );
}
