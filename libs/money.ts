/** Whole hundredths of the currency. */
export type Money = number;
/** Whole thousandths of a unit. */
export type Quantity = number;

export const MONEY_DECIMALS = 2;
export const QUANTITY_DECIMALS = 3;
export const ONE_UNIT: Quantity = 1000;

/** Quantity × rate, rounded once, half up. Split so that no product leaves the exact range of a double. */
export function priceOfQuantity(qty: Quantity, rate: Money): Money {
  const fraction = qty % ONE_UNIT;
  return ((qty - fraction) / ONE_UNIT) * rate + Math.floor((fraction * rate + ONE_UNIT / 2) / ONE_UNIT);
}
