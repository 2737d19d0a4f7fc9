import {
  formatCompactDollars,
  formatDollars,
  formatSignedPercent,
} from './numbers';

test.each([
  [1234.5, '$1,234.50'],
  [-0.12, '−$0.12'],
  [0, '$0.00'],
  [-0.004, '$0.00'],
  [null, '—'],
])('formatDollars(%p) is %p', (value, expected) => {
  expect(formatDollars(value)).toBe(expected);
});

test.each([
  [3_820_000_000, '$3.82B'],
  [612_000_000, '$612M'],
  [999_600_000, '$1.00B'],
  [-45_000_000, '−$45.0M'],
  [0, '$0'],
])('formatCompactDollars(%p) is %p', (value, expected) => {
  expect(formatCompactDollars(value)).toBe(expected);
});

test.each([
  [4.56, '+4.6%'],
  [-8, '−8.0%'],
  [-0.01, '0.0%'],
])('formatSignedPercent(%p) is %p', (value, expected) => {
  expect(formatSignedPercent(value)).toBe(expected);
});
