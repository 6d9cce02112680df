import { router, useLocalSearchParams } from 'expo-router';
import type { Day, Month, Span } from '@/libs/days';

/** Opening the screen that is already on top does nothing, so a double tap opens it once. */
const open = (pathname: string, params: Record<string, string> = {}): void =>
  router.navigate({ pathname, params });

export const openService = (id: string): void => open('/service/[id]', { id });
export const openNewService = (): void => open('/service-edit');
export const openServiceEdit = (id: string): void => open('/service-edit', { id });
export const openEntry = (serviceId: string, date: Day): void => open('/entry', { serviceId, date });
export const openDay = (date: Day): void => open('/day/[date]', { date });
export const openNewPayment = (serviceId: string, month: Month): void =>
  open('/payment', { serviceId, month });
export const openPayment = (id: string): void => open('/payment', { id });
export const openPaymentHistory = (serviceId: string): void => open('/payments/[serviceId]', { serviceId });
export const openAway = (of?: { serviceId: string } & Span): void => open('/away', of);
export const openSettings = (): void => open('/settings');

export const replaceWithService = (id: string): void =>
  router.replace({ pathname: '/service/[id]', params: { id } });
export const replaceWithArchive = (id: string): void =>
  router.replace({ pathname: '/archive', params: { id } });
export const returnToServices = (): void => router.dismissTo('/services');

export const SERVICE_GONE = 'This service no longer exists.';
export const NO_SUCH_DATE = 'There is no such date.';

/** A parameter of the current link; '' when it is absent or given more than once. */
export function useLinkParam(name: string): string {
  const value = useLocalSearchParams()[name];
  return typeof value === 'string' ? value : '';
}
