import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `payloadJson` in the App Group and reloads the widget's timelines. */
  writePayload(payloadJson: string): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeWidgetCacheIOS');
