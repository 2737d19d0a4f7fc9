import {buildResult} from '@test/factories';
import {getOutcomeBadge} from './reports';

test('a beat of a near-zero estimate shows dollars instead of a percentage', () => {
  const report = buildResult({surprisePercent: null, surpriseAmount: 0.03});

  expect(getOutcomeBadge(report)).toEqual({
    label: 'Beat $0.03',
    tone: 'positive',
  });
});

test('a miss shows its size without a sign', () => {
  const report = buildResult({outcome: 'miss', surprisePercent: -8.06});

  expect(getOutcomeBadge(report)).toEqual({
    label: 'Miss 8.1%',
    tone: 'negative',
  });
});

test('an in-line result shows no figure', () => {
  const report = buildResult({outcome: 'in_line', surprisePercent: 0});

  expect(getOutcomeBadge(report)).toEqual({label: 'In line', tone: 'neutral'});
});
