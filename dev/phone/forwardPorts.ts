/** Forwards the Android device's loopback ports to the development stack on this computer. */
import {execFileSync} from 'node:child_process';
import {DEV_PORTS} from '../ports';

for (const port of Object.values(DEV_PORTS)) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: 'inherit',
  });
}
