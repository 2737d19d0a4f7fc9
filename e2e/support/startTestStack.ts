/** Starts the development stack on its own ports, database and Redis keys, with a fixed date. */
import {startPreviewServer} from '../../dev/preview/server';
import {DATABASE_URL} from '../../dev/stack/environment';
import {createProcessGroup, startStack} from '../../dev/stack/startStack';
import {START_TIME, TEST_PORTS} from './stack';

async function startTestStack(): Promise<void> {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  const options = {
    ports: TEST_PORTS,
    databaseUrl: databaseUrl.toString(),
    redisKeyPrefix: 'quarterbell-e2e',
    clockOffsetSeconds: Math.round((START_TIME - Date.now()) / 1000),
  };
  const processes = await createProcessGroup(options);
  await processes.runPython('reset', 'dev.server.reset');
  await startStack(processes, options);
  await processes.runPython('seed', 'dev.server.seed research');
  startPreviewServer(options);
}

startTestStack();
