import { BEGINNING, firstOf, monthOf, type Day } from '@/libs/days';
import type { DatedPrice, Price, Service } from './records';

export const isFixed = (price: Pick<Price, 'billingMode'>): boolean => price.billingMode === 'fixedMonthly';
export const priceOf = ({ billingMode, rate }: Price): Price => ({ billingMode, rate });
export const samePrice = (a: Price, b: Price): boolean =>
  a.billingMode === b.billingMode && a.rate === b.rate;

/** Every price that the service has had, oldest first. */
export const priceHistory = (service: Service): DatedPrice[] => [
  ...service.earlierPrices,
  { ...priceOf(service), from: service.priceFrom },
];

function priceOn(service: Service, day: Day): Price {
  if (day >= service.priceFrom) return service;
  return service.earlierPrices.filter((price) => price.from <= day).at(-1) ?? service;
}

/** The current price, unless the day lies under another billing mode. */
export function priceForNewEntry(service: Service, day: Day): Price {
  const then = priceOn(service, day);
  return priceOf(then.billingMode === service.billingMode ? service : then);
}

export type PriceChange = {
  service: Service;
  /** Whether an existing entry takes the new price. */
  reprices: (entry: Price & { date: Day }) => boolean;
};

/** Starts `price` today, or on `correctFrom` if the householder asked to correct earlier days. */
export function changePrice(
  service: Service,
  price: Price,
  correctFrom: Day | null,
  today: Day,
): PriceChange {
  if (correctFrom === null && samePrice(service, price)) return { service, reprices: () => false };

  const day = correctFrom ?? today;
  const wholeMonth = isFixed(price) || isFixed(priceOn(service, day));
  const from = wholeMonth ? firstOf(monthOf(day)) : day;
  const earlierPrices =
    from <= service.startDate ? [] : priceHistory(service).filter((old) => old.from < from);
  return {
    service: {
      ...service,
      ...priceOf(price),
      earlierPrices,
      priceFrom: earlierPrices.length ? from : BEGINNING,
    },
    // On a clock that went back, a plain rise can replace a later fixed rate, whose entries would then be free.
    reprices: (entry) => entry.date >= from && (wholeMonth || correctFrom !== null || isFixed(entry)),
  };
}
