import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** The operating system's current IANA time zone name. */
  getTimeZone(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTimeZone');
