import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '@context/RuntimeContext';
import type {Preferences} from '@stores/preferences';

/** Like `useState`, for a value that is remembered between launches. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const {preferences} = useRuntime();
  const value = useStore(preferences, state => state[name]);
  const setValue = useCallback(
    (nextValue: Preferences[Name]) => preferences.setState({[name]: nextValue}),
    [preferences, name],
  );
  return [value, setValue];
}
