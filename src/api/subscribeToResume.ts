import {focusManager, onlineManager} from '@tanstack/react-query';

/** Calls `listener` when the app returns to the foreground or the connection returns. */
export function subscribeToResume(listener: () => void): () => void {
  const stopFunctions = [
    focusManager.subscribe(isFocused => isFocused && listener()),
    onlineManager.subscribe(isOnline => isOnline && listener()),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
