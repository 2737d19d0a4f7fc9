import {mkdirSync} from 'node:fs';
import {startApiStandIn} from '../apiStandIn/server';
import {DEV_PORTS, getLoopbackUrl} from '../ports';
import {startPreviewServer} from '../preview/server';
import {DATABASE_URL} from './environment';
import {createProcessGroup, startStack} from './startStack';

const OPTIONS = {
  ports: DEV_PORTS,
  databaseUrl: DATABASE_URL,
  redisKeyPrefix: 'quarterbell-dev',
  clockOffsetSeconds: 0,
};

async function startDev(): Promise<void> {
  const processes = await createProcessGroup(OPTIONS);
  await startStack(processes, OPTIONS);
  startPreviewServer(OPTIONS);
  await startApiStandIn(DEV_PORTS.apiStandIn);
  console.log(`
Quarterbell is running with sample data. Ctrl-C stops it.

  Browser preview  ${getLoopbackUrl(DEV_PORTS.preview)}
  API reference    ${getLoopbackUrl(DEV_PORTS.api)}/docs
  Phone            npm run android, or npm run ios

Prices, filings, ratings and calls keep loading in the background.
`);
  await processes.runPython('seed', 'dev.server.seed research');
  mkdirSync('build', {recursive: true});
  processes.runPython(
    'scheduler',
    'celery --quiet --app dev.server.worker beat --schedule build/celerybeat-schedule',
  );
}

startDev();
