export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  {size: 1e12, suffix: 'T'},
  {size: 1e9, suffix: 'B'},
  {size: 1e6, suffix: 'M'},
  {size: 1e3, suffix: 'K'},
];

function formatMagnitude(value: number, decimalCount: number): string {
  return Math.abs(value)
    .toFixed(decimalCount)
    .replace(/^\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** A value that rounds to zero has no sign. */
function getSign(value: number, decimalCount: number, plusSign = ''): string {
  if (Number(value.toFixed(decimalCount)) === 0) {
    return '';
  }
  return value < 0 ? MINUS_SIGN : plusSign;
}

/** "1,204" or "−57.80". */
export function formatNumber(value: number | null, decimalCount = 0): string {
  return value === null
    ? MISSING_VALUE
    : getSign(value, decimalCount) + formatMagnitude(value, decimalCount);
}

/** "$1,204.50" or "−$0.12". */
export function formatDollars(value: number | null): string {
  return value === null
    ? MISSING_VALUE
    : `${getSign(value, 2)}$${formatMagnitude(value, 2)}`;
}

/** Three significant digits: "$3.82B" or "$612M". */
export function formatCompactDollars(value: number | null): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  const magnitude = Number(Math.abs(value).toPrecision(3));
  const unit = COMPACT_UNITS.find(({size}) => magnitude >= size);
  const digits = unit
    ? (magnitude / unit.size).toPrecision(3) + unit.suffix
    : magnitude.toFixed(0);
  return `${getSign(value, 0)}$${digits}`;
}

/** "+4.6%", "−8.8%" or "0.0%". */
export function formatSignedPercent(
  value: number | null,
  decimalCount = 1,
): string {
  return value === null
    ? MISSING_VALUE
    : `${getSign(value, decimalCount, '+')}${formatMagnitude(value, decimalCount)}%`;
}

/** The magnitude alone, for text that states the direction: "8.1%". */
export function formatPercent(value: number, decimalCount = 1): string {
  return `${formatMagnitude(value, decimalCount)}%`;
}
