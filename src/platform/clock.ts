import type {Clock} from '@services/Services';
import NativeTimeZone from './specs/NativeTimeZone';

export const clock: Clock = {
  getTime: () => Date.now(),
  // Hermes' Intl can report the previous zone until the process restarts.
  getTimeZone: () => NativeTimeZone.getTimeZone(),
};
