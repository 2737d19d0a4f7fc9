import {execFileSync} from 'node:child_process';

/** Runs the React Native CLI and returns its standard output. Throws when it fails. */
export function runReactNative(args: string[]): string {
  return execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}
