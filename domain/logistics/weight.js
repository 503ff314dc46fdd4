import { Decimal, qtyText } from '../decimal.js';

/** An overloaded vehicle may still leave, so this warns and refuses nothing. */
export const weightWarnings = (weightKg, { plate, capacityKg }) =>
  capacityKg && Decimal(weightKg).gt(capacityKg)
    ? [
        `The load weighs ${qtyText(weightKg)} kg, which is over the ${qtyText(capacityKg)} kg capacity of ${plate}`,
      ]
    : [];
