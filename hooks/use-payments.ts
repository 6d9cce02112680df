import type { UseQueryResult } from '@tanstack/react-query';
import { readServiceMonth, type ServiceMonth } from '@/actions/views/service-month';
import { BEGINNING, FOREVER, type Month } from '@/libs/days';
import { newestFirst } from '@/rules/payment';
import type { Payment, Service } from '@/rules/records';
import { useRecords, useSnapshot } from './use-records';
import { useToday } from './use-today';

export const usePaymentHistory = (
  serviceId: string,
): UseQueryResult<{ service: Service; payments: Payment[] } | null> =>
  useRecords(['payments', serviceId], async (records) => {
    const service = await records.getService(serviceId);
    return (
      service && {
        service,
        payments: (await records.paymentsInRange(BEGINNING, FOREVER, serviceId)).sort(newestFirst),
      }
    );
  });

export const usePaymentAtOpening = (
  id: string,
): UseQueryResult<{ service: Service; payment: Payment } | null> =>
  useSnapshot(['payment', id], async (records) => {
    const payment = await records.getPayment(id);
    const service = payment && (await records.getService(payment.serviceId));
    return payment && service && { service, payment };
  });

export function useMonthToPay(serviceId: string, month: Month): UseQueryResult<ServiceMonth | null> {
  const today = useToday();
  return useSnapshot(['to pay', serviceId, month], (records) =>
    readServiceMonth(records, serviceId, month, today),
  );
}
