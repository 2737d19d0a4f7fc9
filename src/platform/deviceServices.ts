import {clock} from './clock';
import {filePicker} from './filePicker';
import {createNotifier} from './notifier';
import {sharing} from './sharing';
import {storage} from './storage';
import {tokenStore} from './tokenStore';
import {WebDocumentViewer} from './WebDocumentViewer';
import {createWidgetPublisher} from './widgetPublisher';

/** The services that need only the phone. Release and debug builds share them. */
export function createDeviceServices() {
  return {
    clock,
    DocumentViewer: WebDocumentViewer,
    filePicker,
    notifier: createNotifier(storage),
    sharing,
    storage,
    tokenStore,
    widget: createWidgetPublisher({clock, storage}),
  };
}
