import {setTimeout as sleep} from 'node:timers/promises';
import {getLoopbackUrl} from '../ports';
import {getBundleUrl} from '../preview/server';
import {buildServerEnvironment, type StackOptions} from './environment';
import {listSetupProblems} from './preflight';
import {ProcessGroup} from './ProcessGroup';

const POLL_INTERVAL_MS = 200;

async function waitForResponse(url: string): Promise<void> {
  while (true) {
    try {
      await (await fetch(url)).arrayBuffer();
      return;
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Exits with the reasons when the stack cannot start. */
export async function createProcessGroup(
  options: StackOptions,
): Promise<ProcessGroup> {
  const problems = await listSetupProblems(options);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
  return new ProcessGroup(buildServerEnvironment(options));
}

/** Starts the stand-ins, API, worker and Metro. Resolves when the calendar can be shown. */
export async function startStack(
  processes: ProcessGroup,
  {ports}: StackOptions,
): Promise<void> {
  processes.run('metro', 'node_modules/.bin/react-native', [
    ...['start', '--no-interactive'],
    ...['--config', 'dev/metro.config.js'],
    ...['--custom-log-reporter-path', 'dev/stack/MetroErrorReporter.js'],
    ...['--host', '127.0.0.1', '--port', String(ports.metro)],
  ]);
  const bundling = waitForResponse(getBundleUrl(ports));
  processes.runPython('provider', `dev.provider --port ${ports.provider}`);
  processes.runPython(
    'mail',
    `dev.mail --smtp-port ${ports.smtp} --http-port ${ports.inbox}`,
  );
  processes.runPython(
    'api',
    `uvicorn dev.server.api:create_dev_app --factory --port ${ports.api} --log-level warning --reload --reload-dir server/quarterbell --timeout-graceful-shutdown 1`,
  );
  await waitForResponse(getLoopbackUrl(ports.provider));
  await processes.runPython('seed', 'dev.server.seed calendar');
  await Promise.all([bundling, waitForResponse(getLoopbackUrl(ports.api))]);
  processes.runPython(
    'worker',
    'celery --quiet --app dev.server.worker worker --pool threads --concurrency 4',
  );
}
