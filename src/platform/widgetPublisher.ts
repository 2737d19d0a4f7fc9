import type {WidgetPublisher} from '@services/WidgetPublisher';
import {
  publishAndroidWidget,
  type WidgetServices,
} from '@src/widget/androidWidget';
import NativeWidgetCacheIOS from './specs/NativeWidgetCacheIOS';

export function createWidgetPublisher(
  services: WidgetServices,
): WidgetPublisher {
  return {
    async publish(payload) {
      if (NativeWidgetCacheIOS) {
        NativeWidgetCacheIOS.writePayload(JSON.stringify(payload));
      } else {
        await publishAndroidWidget(services, payload);
      }
    },
  };
}
