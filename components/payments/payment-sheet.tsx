import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deletePayment, savePayment } from '@/actions/payments';
import { useAction } from '@/hooks/use-action';
import { useMonthToPay, usePaymentAtOpening } from '@/hooks/use-payments';
import { useFormats } from '@/hooks/use-preferences';
import { useReading, useToday } from '@/hooks/use-today';
import { firstOf, isDay, monthOf, spanOf, type Month } from '@/libs/days';
import { newId } from '@/libs/ids';
import { offeredPaymentForm, paymentFormOf, type PaymentForm } from '@/rules/forms/payment-form';
import type { Payment, Service } from '@/rules/records';
import { confirm } from '../feedback/confirm';
import { DayField, SpanFields } from '../form/day-field';
import { TextField } from '../form/field';
import { FormSheet } from '../form/form-sheet';
import { MissingSheet, SheetLoader } from '../form/sheet-loader';
import { useForm } from '../form/use-form';
import { NO_SUCH_DATE, SERVICE_GONE, useLinkParam } from '../shell/links';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/switch-row';
import { Words } from '../ui/words';

const NEW_TITLE = 'New payment';
const EDIT_TITLE = 'Edit payment';

type EditorProps = { service: Service; start: () => PaymentForm; hint: string; stored?: Payment };

function PaymentEditor({ service, start, hint, stored }: EditorProps): ReactNode {
  const act = useAction();
  const formats = useFormats();
  const thisMonth = spanOf(monthOf(useToday()));
  const form = useForm(start);
  const { values } = form;
  const { periodFrom, periodTo } = values;

  async function remove({ id, amount }: Payment): Promise<boolean> {
    const message = `The balance of ${service.name} goes up by ${formats.money(amount)}.`;
    if (!(await confirm({ title: 'Delete this payment?', message, accept: 'Delete', destructive: true })))
      return false;
    await act((context) => deletePayment(context, id));
    return true;
  }

  return (
    <FormSheet
      title={stored ? EDIT_TITLE : NEW_TITLE}
      form={form}
      onSave={() => form.submit(() => act((context) => savePayment(context, values)))}
    >
      <View style={layout.tight}>
        <Words kind="section">{service.name}</Words>
        <Words kind="hint" color="muted">
          {hint}
        </Words>
      </View>
      <TextField label="Amount" inputMode="decimal" selectTextOnFocus {...form.field('amount')} />
      <DayField label="Paid on" {...form.field('paidOn')} />
      <SwitchRow
        label="Covers a period"
        value={periodFrom !== null}
        onChange={(on) =>
          form.set({ periodFrom: on ? thisMonth.from : null, periodTo: on ? thisMonth.to : null })
        }
      />
      {periodFrom !== null && periodTo !== null && (
        <SpanFields
          from={{ label: 'Period from', ...form.field('periodFrom'), value: periodFrom }}
          to={{ label: 'Period to', ...form.field('periodTo'), value: periodTo }}
        />
      )}
      <TextField label="Note" placeholder="Optional" multiline {...form.field('note')} />
      {stored && (
        <Button
          title="Delete payment"
          icon="trash-2"
          look="danger"
          onPress={() => form.submit(() => remove(stored))}
        />
      )}
    </FormSheet>
  );
}

function NewPayment({ serviceId, month }: { serviceId: string; month: Month }): ReactNode {
  const reading = useReading();
  const formats = useFormats();
  return (
    <SheetLoader title={NEW_TITLE} query={useMonthToPay(serviceId, month)} missing={SERVICE_GONE}>
      {({ service, open }) => (
        <PaymentEditor
          service={service}
          start={() => offeredPaymentForm({ id: newId(), serviceId, month, open }, reading)}
          hint={`${open > 0 ? `${formats.money(open)} is still` : 'Nothing is'} open through ${formats.month(month)}.`}
        />
      )}
    </SheetLoader>
  );
}

function StoredPayment({ id }: { id: string }): ReactNode {
  const reading = useReading();
  return (
    <SheetLoader title={EDIT_TITLE} query={usePaymentAtOpening(id)} missing="This payment no longer exists.">
      {({ service, payment }) => (
        <PaymentEditor
          service={service}
          stored={payment}
          start={() => paymentFormOf(payment, reading)}
          hint="The history keeps the earlier amount."
        />
      )}
    </SheetLoader>
  );
}

export function PaymentSheet(): ReactNode {
  const id = useLinkParam('id');
  const serviceId = useLinkParam('serviceId');
  const month = useLinkParam('month');
  if (id) return <StoredPayment id={id} />;
  return isDay(firstOf(month)) ? (
    <NewPayment serviceId={serviceId} month={month} />
  ) : (
    <MissingSheet title={NEW_TITLE} text={NO_SUCH_DATE} />
  );
}
