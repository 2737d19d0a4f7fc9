import {Platform} from 'react-native';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  name: 'earnings.ics',
  mimeType: 'text/calendar',
  text: 'Estée Lauder · 5% 🔔',
};

test('encodes a file as UTF-8', async () => {
  await sharing.shareFile(FILE);
  expect(Share.open.mock.lastCall[0].url).toBe(
    `data:text/calendar;base64,${Buffer.from(FILE.text).toString('base64')}`,
  );
});

test.each([
  ['android', 'earnings'],
  ['ios', 'earnings.ics'],
])('the file name on %s is %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await sharing.shareFile(FILE);
  expect(Share.open.mock.lastCall[0].filename).toBe(expected);
});
