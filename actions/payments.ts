import { readPaymentForm, type PaymentForm } from '@/rules/forms/payment-form';
import { requireService, type ActionContext } from './context';

/** The form carries the payment's id from the start, so saving it twice makes one payment. */
export const savePayment = (context: ActionContext, form: PaymentForm): Promise<void> =>
  context.repository.transact(async (records) => {
    await requireService(records, form.serviceId);
    const details = readPaymentForm(form, await records.getPayment(form.id), context);
    await records.savePayment({ ...details, updatedAt: context.now });
  });

export const deletePayment = ({ repository }: ActionContext, id: string): Promise<void> =>
  repository.deletePayment(id);
