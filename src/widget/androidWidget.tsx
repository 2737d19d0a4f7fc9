import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget';
import {DARK_THEME, LIGHT_THEME} from '@constants/theme';
import type {Services} from '@services/Services';
import type {WidgetPayload} from '@services/WidgetPublisher';
import {getLocalDate} from '@utils/dates';
import {UpcomingWidget} from './UpcomingWidget';

/** The class name of the widget's provider in the Android project. */
const WIDGET_NAME = 'UpcomingWidget';
const PAYLOAD_KEY = 'widgetPayload';

export type WidgetServices = Pick<Services, 'clock' | 'storage'>;

async function buildWidget(
  {clock, storage}: WidgetServices,
  {width, height}: WidgetInfo,
): Promise<WidgetRepresentation> {
  const json = await storage.getItem(PAYLOAD_KEY);
  const {items}: WidgetPayload = json === null ? {items: []} : JSON.parse(json);
  const today = getLocalDate(clock.getTime(), clock.getTimeZone());
  const props = {items, today, width, height};
  return {
    light: <UpcomingWidget {...props} theme={LIGHT_THEME} />,
    dark: <UpcomingWidget {...props} theme={DARK_THEME} />,
  };
}

export async function publishAndroidWidget(
  services: WidgetServices,
  payload: WidgetPayload,
): Promise<void> {
  await services.storage.setItem(PAYLOAD_KEY, JSON.stringify(payload));
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: info => buildWidget(services, info),
  });
}

/** Draws the stored payload at once. On a periodic update, `refresh` then publishes a newer one. */
export function createWidgetTaskHandler(
  services: WidgetServices,
  refresh: () => Promise<void>,
): WidgetTaskHandler {
  return async ({widgetAction, widgetInfo, renderWidget}) => {
    if (widgetAction === 'WIDGET_DELETED') {
      return;
    }
    renderWidget(await buildWidget(services, widgetInfo));
    if (widgetAction === 'WIDGET_UPDATE') {
      await refresh();
    }
  };
}
