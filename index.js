/** The entry of release builds. */
import {registerApp} from '@platform/registerApp';
import {createReleaseServices} from '@platform/releaseServices';
import {App} from '@src/App';
import {createRuntime} from '@src/runtime';
import {release} from './app.json';

registerApp(createRuntime(createReleaseServices(release)), App);
