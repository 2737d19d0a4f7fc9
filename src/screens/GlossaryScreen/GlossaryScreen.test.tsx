import {screen} from '@testing-library/react-native';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import industries from '@data/glossaryIndustries.json';
import {openTab, search, tap} from '@test/actions';
import {TestDevice} from '@test/TestDevice';

async function openGlossaryOffline() {
  const device = new TestDevice();
  device.api.isReachable = false;
  await device.launch();
  await openTab('More');
  await tap(/^Glossary/);
}

test('an industry leads to a metric with its definition and formula', async () => {
  await openGlossaryOffline();

  await tap(/^Aerospace & Defense, /);
  await tap('Book-to-bill ratio, B2B');

  expect(screen.getByText(/^New orders compared with sales/)).toBeVisible();
  expect(screen.getByText('Net orders ÷ Revenue')).toBeVisible();
});

test('search covers the metrics of every industry', async () => {
  await openGlossaryOffline();

  await search('revpar');

  expect(screen.getByText(/^RevPAR · Hotels/)).toBeVisible();
});

test('every industry icon exists in the icon font', () => {
  expect(industries.filter(({icon}) => !(icon in glyphs))).toEqual([]);
});
