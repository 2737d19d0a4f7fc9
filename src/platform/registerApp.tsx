import {useEffect, type ComponentType} from 'react';
import {AppRegistry} from 'react-native';
import {registerWidgetTaskHandler} from 'react-native-android-widget';
import {refreshInBackground} from '@src/background/refreshInBackground';
import type {AppRuntime} from '@src/runtime';
import {createWidgetTaskHandler} from '@src/widget/androidWidget';
import {name} from '../../app.json';
import {
  registerHeadlessFetch,
  scheduleBackgroundFetch,
} from './backgroundFetch';

/** Registers the root component and the tasks that run without it. */
export function registerApp(
  runtime: AppRuntime,
  App: ComponentType<{runtime: AppRuntime}>,
): void {
  const {services} = runtime;
  const refresh = () =>
    refreshInBackground(runtime).catch(services.crashReporter.reportError);

  function Root() {
    useEffect(() => {
      scheduleBackgroundFetch(refresh).catch(() => {
        // The user has turned off Background App Refresh. Each foreground still refreshes.
      });
    }, []);
    return <App runtime={runtime} />;
  }

  AppRegistry.registerComponent(name, () => Root);
  registerHeadlessFetch(refresh);
  registerWidgetTaskHandler(createWidgetTaskHandler(services, refresh));
}
