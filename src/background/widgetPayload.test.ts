import {buildCompany} from '@test/factories';
import {buildWidgetPayload} from './widgetPayload';

test('reports and ex-dividend dates are merged by date', () => {
  const nextDividend = {exDate: '2027-01-29', payDate: null, amount: 0.31};

  const {items} = buildWidgetPayload([
    buildCompany(),
    buildCompany({symbol: 'KO', nextReport: null, nextDividend}),
  ]);

  expect(items).toEqual([
    {
      symbol: 'KO',
      date: '2027-01-29',
      detail: 'Ex-dividend · $0.31',
      url: 'quarterbell://company/KO',
    },
    {
      symbol: 'CROX',
      date: '2027-02-04',
      detail: 'Earnings · After close',
      url: 'quarterbell://company/CROX',
    },
  ]);
});

test('a company that is no longer covered has no items', () => {
  expect(buildWidgetPayload([buildCompany({isCovered: false})]).items).toEqual(
    [],
  );
});
