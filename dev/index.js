/** The entry of debug builds: the phone's own services, with stand-ins for the hosted ones. */
import {createDeviceServices} from '@platform/deviceServices';
import {registerApp} from '@platform/registerApp';
import {App} from '@src/App';
import {createRuntime} from '@src/runtime';
import {createDevTools} from './devTools';
import {DevPanelModal} from './phone/DevPanelModal';
import {DEV_PORTS} from './ports';

const devTools = createDevTools(DEV_PORTS, createDeviceServices());

function DevApp({runtime}) {
  return (
    <>
      <App runtime={runtime} />
      <DevPanelModal tools={devTools} />
    </>
  );
}

registerApp(createRuntime(devTools.services), DevApp);
