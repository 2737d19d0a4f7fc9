import {createSearch} from './search';

const searchCompanies = createSearch(
  [
    ['AMZN', 'Amazon'],
    ['ONTO', 'Onto Innovation'],
    ['ON', 'ON Semiconductor'],
    ['MCD', "McDonald's"],
    ['MOG.A', 'Moog'],
    ['EL', 'Estée Lauder'],
  ],
  fields => fields,
);

function listSymbols(search) {
  return searchCompanies(search).map(([symbol]) => symbol);
}

test('ranks the exact symbol, then symbol prefixes, then names', () => {
  expect(listSymbols('on')).toEqual(['ON', 'ONTO', 'AMZN', 'MCD']);
});

test.each([
  ['mcdonalds', 'MCD'],
  ['estee', 'EL'],
  ['MOG-A', 'MOG.A'],
  ['mog a', 'MOG.A'],
  ['NYSE:MOG.A', 'MOG.A'],
])('%p finds %p', (search, expected) => {
  expect(listSymbols(search)).toEqual([expected]);
});

test('a wildcard character matches nothing', () => {
  expect(listSymbols('%')).toEqual([]);
});
