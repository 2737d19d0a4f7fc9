import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import type {Ports} from '../ports';
import {buildServerEnvironment, type StackOptions} from './environment';
import {PYTHON_PATH} from './ProcessGroup';

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function listPortProblems(ports: Ports): Promise<string[]> {
  const problems = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      problems.push(
        `Port ${port} (${name}) is in use. Stop the process that \`lsof -i :${port}\` lists, or change the port in dev/ports.ts.`,
      );
    }
  }
  return problems;
}

function listConnectionProblems(options: StackOptions): string[] {
  const {stdout, stderr} = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.server.check_connections'],
    {
      env: {...process.env, ...buildServerEnvironment(options)},
      encoding: 'utf8',
    },
  );
  return (stdout + stderr).split('\n').filter(Boolean);
}

/** Lists what prevents the stack from starting, each with its remedy. */
export async function listSetupProblems(
  options: StackOptions,
): Promise<string[]> {
  if (!existsSync(PYTHON_PATH)) {
    return [
      "The server's packages are missing. Run `poetry -C server install`.",
    ];
  }
  return [
    ...listConnectionProblems(options),
    ...(await listPortProblems(options.ports)),
  ];
}
