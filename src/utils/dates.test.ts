import {formatDate, formatTime, getExchangeDate, getWeekStart} from './dates';

test('a report date names the same weekday in every time zone', () => {
  expect(formatDate('2027-01-28', 'weekdayLong')).toBe('Thursday');
});

test('today follows New York after midnight in UTC', () => {
  expect(getExchangeDate('2027-01-28T03:00:00Z')).toBe('2027-01-27');
});

test('a Sunday belongs to the week that began on the Monday before', () => {
  expect(getWeekStart('2027-01-31')).toBe('2027-01-25');
});

test('a time on an earlier local day includes its date', () => {
  const now = Date.parse('2027-01-27T14:00:00Z');

  expect(formatTime('2027-01-27T12:00:00Z', now, 'Australia/Sydney')).toBe(
    'Jan 27, 11:00 PM',
  );
});
