import {Linking, PixelRatio} from 'react-native';
import {requestWidgetUpdate} from 'react-native-android-widget';
import {act, screen} from '@testing-library/react-native';
import {GUEST_OWNER, updateEdits} from '@src/favorites/store';
import {buildCompany, buildReport, TEST_TIME} from '@test/factories';
import {serveAlerts} from '@test/serveAlerts';
import {advanceTime, TestDevice} from '@test/TestDevice';
import payloadFixture from '@test/widgetPayload.json';
import {createWidgetTaskHandler, publishAndroidWidget} from './androidWidget';

jest.mock('react-native-android-widget', () => ({
  FlexWidget: 'FlexWidget',
  SvgWidget: 'SvgWidget',
  TextWidget: 'TextWidget',
  requestWidgetUpdate: jest.fn(),
}));

const DEFAULT_SIZE = {width: 340, height: 220};

/** Lists the props of `element` and its descendants, calling components as the library does. */
function listProps(element) {
  if (typeof element.type === 'function') {
    return listProps(element.type(element.props));
  }
  const children = [element.props.children].flat(2).filter(Boolean);
  return [element.props, ...children.flatMap(listProps)];
}

function readWidget({light}) {
  const [, ...descendants] = listProps(light);
  const rows = descendants.filter(props => props.clickAction === 'OPEN_URI');
  return {
    texts: descendants.flatMap(props => props.text ?? []),
    rowLabels: rows.map(props => props.accessibilityLabel),
    rowUrls: rows.map(props => props.clickActionData.uri),
  };
}

let device: TestDevice;
let refresh;

async function runTask(
  widgetAction = 'WIDGET_ADDED',
  widgetInfo = DEFAULT_SIZE,
) {
  const renderWidget = jest.fn();
  const handleTask = createWidgetTaskHandler(device.services, refresh);
  await handleTask({widgetAction, widgetInfo, renderWidget});
  return readWidget(renderWidget.mock.lastCall[0]);
}

beforeEach(() => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  device = new TestDevice();
  refresh = jest.fn();
});

test('acceptance check 12: Widget', async () => {
  serveAlerts(device.api, [
    buildCompany({symbol: 'CROX'}),
    buildCompany({
      symbol: 'WING',
      nextReport: buildReport({
        symbol: 'WING',
        date: '2027-01-28',
        session: 'bmo',
      }),
    }),
  ]);
  await device.launch();
  const addedAt = new Date(TEST_TIME).toISOString();
  await act(async () =>
    updateEdits(device.runtime.favorites, GUEST_OWNER, () => ({
      CROX: addedAt,
      WING: addedAt,
    })),
  );
  await advanceTime();
  await advanceTime();

  const [payload] = device.services.widget.publish.mock.lastCall;
  await publishAndroidWidget(device.services, payload);
  const {rowLabels, rowUrls} = await runTask('WIDGET_ADDED');
  expect(rowLabels).toEqual([
    'WING, Earnings · Before open, Tomorrow',
    'CROX, Earnings · After close, Feb 4',
  ]);

  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => emitUrl({url: rowUrls[1]}));
  await advanceTime();
  expect(screen.getByText('CROX Inc')).toBeVisible();
  expect(screen.getByRole('button', {name: /Beat/})).toBeVisible();
});

test('shows the empty state before anything is published', async () => {
  expect((await runTask()).texts).toContain(
    'Star a company to see its next dates here.',
  );
});

describe('with six items', () => {
  beforeEach(() => publishAndroidWidget(device.services, payloadFixture));

  test('shows the first five with their dates', async () => {
    expect((await runTask()).rowLabels).toEqual([
      'OKRG, Ex-dividend · $0.31, Today',
      'NRTH, Earnings · Before open, Tomorrow',
      'CALD, Earnings · After close, Jan 29',
      'LUMA, Earnings · After close, Feb 2',
      'HVST, Ex-dividend · $0.44, Feb 4',
    ]);
  });

  test('publishing redraws the widgets on the home screen', async () => {
    const [{renderWidget}] = requestWidgetUpdate.mock.lastCall;
    expect(readWidget(await renderWidget(DEFAULT_SIZE)).rowLabels).toHaveLength(
      5,
    );
  });

  test('drops a past item by the device’s date and refills the list', async () => {
    device.timeZone = 'Australia/Sydney';
    const {rowLabels} = await runTask('WIDGET_UPDATE');
    expect(rowLabels.at(0)).toBe('NRTH, Earnings · Before open, Today');
    expect(rowLabels.at(-1)).toBe('MOG.A, Earnings · Before open, Feb 5');
  });

  test('a small widget shows fewer rows and no details', async () => {
    const {texts} = await runTask('WIDGET_RESIZED', {width: 170, height: 110});
    expect(texts).toEqual(['COMING UP', 'OKRG', 'Today', 'NRTH', 'Tomorrow']);
  });

  test('large text shows fewer rows', async () => {
    PixelRatio.getFontScale.mockReturnValue(1.5);
    expect((await runTask()).rowLabels).toHaveLength(3);
  });
});

test.each([
  ['WIDGET_UPDATE', 1],
  ['WIDGET_RESIZED', 0],
])('%s refreshes the data %d times', async (widgetAction, expected) => {
  await runTask(widgetAction);
  expect(refresh).toHaveBeenCalledTimes(expected);
});
