import createClient, {type Client, type Middleware} from 'openapi-fetch';
import type {Services} from '@services/Services';
import {ApiError} from './ApiError';
import type {paths} from './schema';

export const REQUEST_TIMEOUT_MS = 20_000;
export const MAX_PAGE_SIZE = 2000;

export type ApiClient = Client<paths>;

/** Creates the typed client. Each failed call rejects with an `ApiError`. */
export function createApiClient(services: Services): ApiClient {
  const client = createClient<paths>({
    baseUrl: services.config.apiUrl,
    fetch: request => fetchWithTimeout(services, request),
  });
  client.use(createFailureMiddleware(services));
  return client;
}

/** Resolves to the body of a call that returns one. */
export async function getBody<Body>(
  call: Promise<{data?: Body; response: Response}>,
): Promise<Body> {
  const {data, response} = await call;
  if (data === undefined) {
    throw new ApiError('empty_response', response.status);
  }
  return data;
}

async function fetchWithTimeout(
  services: Services,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await services.fetch(request, {signal: controller.signal});
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network', null);
  } finally {
    clearTimeout(timeout);
  }
}

function createFailureMiddleware({crashReporter}: Services): Middleware {
  return {
    onError({request, schemaPath}) {
      crashReporter.recordFailedCall({
        method: request.method,
        route: schemaPath,
        status: null,
      });
    },
    async onResponse({request, response, schemaPath}) {
      if (response.ok) {
        return;
      }
      crashReporter.recordFailedCall({
        method: request.method,
        route: schemaPath,
        status: response.status,
      });
      // A proxy in front of the API answers with HTML.
      const body = await response.json().catch(() => null);
      const code = response.status === 429 ? 'rate_limited' : body?.code;
      throw new ApiError(code ?? 'unknown', response.status);
    },
  };
}
