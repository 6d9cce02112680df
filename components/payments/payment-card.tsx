import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/sizes';
import { useFormats } from '@/hooks/use-preferences';
import { dayOf } from '@/libs/days';
import type { Payment } from '@/rules/records';
import { openPayment } from '../shell/links';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';
import { Row } from '../ui/row';
import { Words } from '../ui/words';

type Props = { payment: Payment; showsRevisions: boolean; onToggleRevisions: () => void };

export function PaymentCard({ payment, showsRevisions, onToggleRevisions }: Props): ReactNode {
  const formats = useFormats();
  const { periodFrom, periodTo, note, revisions } = payment;
  const date = formats.day(payment.paidOn);
  const amount = formats.money(payment.amount);
  const period = periodFrom && periodTo ? `For ${formats.span({ from: periodFrom, to: periodTo })}` : '';
  return (
    <Card style={styles.card}>
      <Row
        icon="credit-card"
        title={date}
        detail={period}
        label={[`${amount} paid on ${date}`, period].filter(Boolean).join(', ')}
        onPress={() => openPayment(payment.id)}
        end={<Words kind="amount">{amount}</Words>}
      />
      {note.trim() !== '' && <Words kind="hint">{note}</Words>}
      {revisions.length > 0 && (
        <Button
          title="revised"
          icon={showsRevisions ? 'chevron-up' : 'chevron-down'}
          onPress={onToggleRevisions}
          style={styles.tag}
        />
      )}
      {showsRevisions &&
        [...revisions].reverse().map(({ id, oldAmount, oldNote, changedAt }) => (
          <View key={id} style={layout.tight}>
            <Words kind="number">
              Was {formats.money(oldAmount)} until {formats.day(dayOf(new Date(changedAt)))}
            </Words>
            {oldNote.trim() !== '' && (
              <Words kind="detail" color="muted">
                {oldNote}
              </Words>
            )}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: GAP },
  tag: { alignSelf: 'flex-start' },
});
