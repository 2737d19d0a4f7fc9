/** The browser entry: the app with browser stand-ins, and the dev panel in the parent frame. */
import {AppRegistry} from 'react-native';
import {App} from '@src/App';
import {createRuntime} from '@src/runtime';
import {createFakeNotifier} from '@test/fakes/notifier';
import {createDevTools, type DevTools} from '../devTools';
import {DevPanel} from '../panel/DevPanel';
import {
  BrowserDocumentViewer,
  browserFilePicker,
  browserSharing,
  browserStorage,
  browserTokenStore,
} from './browserServices';
import type {PreviewConfig} from './server';

declare global {
  interface Window {
    previewConfig: PreviewConfig;
    /** End-to-end tests operate the stand-ins through this. */
    devTools: DevTools;
  }
}

const {ports, clockOffsetSeconds} = window.previewConfig;

// Libraries read Date.now() too, so the test stack's date is applied there.
const getSystemTime = Date.now;
Date.now = () => getSystemTime() + clockOffsetSeconds * 1000;

const apiPort = new URLSearchParams(window.parent.location.search).get(
  'apiPort',
);

const devTools = createDevTools(
  {...ports, api: Number(apiPort ?? ports.api)},
  {
    clock: {
      getTime: () => Date.now(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    DocumentViewer: BrowserDocumentViewer,
    filePicker: browserFilePicker,
    notifier: createFakeNotifier(),
    sharing: browserSharing,
    storage: browserStorage,
    tokenStore: browserTokenStore,
    widget: {publish: async () => {}},
  },
);
const runtime = createRuntime(devTools.services);
window.devTools = devTools;

AppRegistry.registerComponent('App', () => () => <App runtime={runtime} />);
AppRegistry.runApplication('App', {rootTag: document.getElementById('app')});

const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  AppRegistry.registerComponent('Panel', () => () => (
    <DevPanel tools={devTools} />
  ));
  AppRegistry.runApplication('Panel', {rootTag: panelElement});
}
