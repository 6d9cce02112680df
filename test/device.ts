import { createMemoryStore } from '@/db/memory-store';

/** What the native modules answer in screen tests. */
export const device = {};

export function resetDevice() {
  device.store = createMemoryStore();
  device.locale = { languageTag: 'en-GB', decimalSeparator: '.', currencySymbol: null };
  device.firstWeekday = 1;
  /** The date that the Android dialog is dismissed with. */
  device.picked = null;
}
