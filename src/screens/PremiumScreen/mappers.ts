import {t} from 'i18next';
import type {Offer} from '@services/Billing';

/** The values that the offer's sentences interpolate. */
export function toOfferText({price, period}: Offer): {
  price: string;
  period: string;
} {
  const isNamedPeriod =
    period === 'P1W' || period === 'P1M' || period === 'P1Y';
  return {
    price,
    period: t(`premium.period.${isNamedPeriod ? period : 'other'}`),
  };
}
