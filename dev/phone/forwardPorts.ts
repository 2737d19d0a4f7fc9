/** Forwards the Android device's loopback ports to the development stack on this computer. */
import {execFileSync} from 'node:child_process';
import {DEV_PORTS} from '../ports';

const {api, provider, inbox, metro} = DEV_PORTS;

for (const port of [api, provider, inbox, metro]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: 'inherit',
  });
}
