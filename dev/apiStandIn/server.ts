import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {FIXTURES} from './fixtures';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

/** Returns undefined for an unknown operation, and null for one that has no body. */
function findFixture(method: string, path: string): unknown {
  const entry = Object.entries(FIXTURES).find(([template]) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
  return (entry?.[1] as Record<string, unknown> | undefined)?.[
    method.toLowerCase()
  ];
}

function buildReply(
  method: string,
  path: string,
  fault: URLSearchParams,
): [number, unknown] {
  if (fault.has('status')) {
    const code = fault.get('code') ?? 'stand_in_fault';
    return [Number(fault.get('status')), {code, message: 'Set through /fault'}];
  }
  const fixture = findFixture(method, path);
  if (fixture === undefined) {
    return [
      404,
      {code: 'not_found', message: `No fixture for ${method} ${path}`},
    ];
  }
  return [fixture === null ? 204 : 200, fixture];
}

/**
 * Serves the API from fixtures. `PUT /fault?status=&code=&delayMs=&path=` sets the fault for the
 * requests whose path starts with `path`, and `PUT /fault` clears it.
 */
export async function startApiStandIn(port: number): Promise<Server> {
  let fault = new URLSearchParams();
  const server = createServer(async ({method = 'GET', url = '/'}, response) => {
    const {pathname, searchParams} = new URL(url, 'http://127.0.0.1');
    if (method === 'OPTIONS' || pathname === '/fault') {
      fault = method === 'PUT' ? searchParams : fault;
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const activeFault = pathname.startsWith(fault.get('path') ?? '/')
      ? fault
      : new URLSearchParams();
    await sleep(Number(activeFault.get('delayMs')), undefined, {ref: false});
    const [status, body] = buildReply(method, pathname, activeFault);
    const isCalendarFile = typeof body === 'string';
    response.writeHead(status, {
      ...CORS_HEADERS,
      'Content-Type': isCalendarFile ? 'text/calendar' : 'application/json',
    });
    response.end(isCalendarFile ? body : JSON.stringify(body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
