export interface RecordedRequest {
  /** The method and path, such as `GET /calendar`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | null;
}

/** Returns a JSON body, or a `Response` for another status. */
type Handler = (request: RecordedRequest) => unknown;

export function buildErrorResponse(status: number, code = 'error'): Response {
  return Response.json({code, message: code}, {status});
}

/** An in-memory API. A route without a handler answers 404. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, Handler>();

  /** `reply` is a JSON body or a handler. A later call replaces an earlier one. */
  on(route: string, reply: object | Handler): void {
    this.handlers.set(
      route,
      typeof reply === 'function' ? (reply as Handler) : () => reply,
    );
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  fetch = async (
    request: Request,
    {signal}: {signal: AbortSignal},
  ): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recordedRequest = {
      route: `${request.method} ${decodeURIComponent(url.pathname)}`,
      query: Object.fromEntries(url.searchParams),
      body: isJson && request.body ? await request.json() : null,
      authorization: request.headers.get('Authorization'),
    };
    this.requests.push(recordedRequest);
    const handler =
      this.handlers.get(recordedRequest.route) ??
      (() => buildErrorResponse(404, 'not_found'));
    const abortion = new Promise((_, reject) =>
      signal.addEventListener('abort', reject),
    );
    const reply = await Promise.race([handler(recordedRequest), abortion]);
    return reply instanceof Response ? reply : Response.json(reply);
  };
}
