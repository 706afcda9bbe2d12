import type { BeachDetail } from '../../src/api/generated';
import type { OpenEventSocket } from '../../src/services/EventSocket';
import { serveBeaches } from './beachRoutes';

export const SLOW_REPLY_MS = 5000;

/** How the server misbehaves. `empty` is a 200 with no body. */
export type ServerMode =
  | 'ok'
  | 'slow'
  | 'failing'
  | 'empty'
  | 'html'
  | 'truncated'
  | 'unreachable'
  | 'frozen';

interface RouteRequest {
  url: URL;
  /** The groups that the route's pattern captured. */
  pathParameters: string[];
  headers: Headers;
}

/** Returns the JSON body, or a whole `Response`. It may be asynchronous. */
export type RouteHandler = (request: RouteRequest) => unknown;

interface Route {
  method: string;
  pattern: RegExp;
  handle: RouteHandler;
}

export function buildErrorResponse(status: number, code: string): Response {
  return Response.json({ error: { code, message: code } }, { status });
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** Serves fixed records through a `fetch` that is handed to the app. */
export class FakeServer {
  readonly apiUrl = 'https://api.flagside.example';
  readonly requests: { method: string; url: URL }[] = [];
  /** By default the socket never connects. */
  openSocket: OpenEventSocket = () => ({ send: () => {}, close: () => {} });
  private readonly routes: Route[] = [];
  private mode: ServerMode = 'ok';
  private modePattern = /./;

  constructor(public beaches: BeachDetail[]) {
    this.addRoute('GET', /^\/health$/, () => ({ status: 'ok' }));
    serveBeaches(this);
  }

  /** A later route takes precedence over an earlier one. */
  addRoute(method: string, pattern: RegExp, handle: RouteHandler): void {
    this.routes.unshift({ method, pattern, handle });
  }

  /** Applies `mode` to the paths that match `pattern`, or to all of them. */
  setMode(mode: ServerMode, pattern = /./): void {
    this.mode = mode;
    this.modePattern = pattern;
  }

  listRequestUrls(pattern: RegExp): URL[] {
    return this.requests
      .map(({ url }) => url)
      .filter((url) => pattern.test(url.pathname));
  }

  readonly fetch = (async (request: Request) => {
    const url = new URL(request.url);
    this.requests.push({ method: request.method, url });
    return Promise.race([
      this.reply(request, url),
      waitForAbort(request.signal),
    ]);
  }) as typeof fetch;

  private async reply(request: Request, url: URL): Promise<Response> {
    switch (this.modePattern.test(url.pathname) ? this.mode : 'ok') {
      case 'unreachable':
        throw new TypeError('Network request failed');
      case 'frozen':
        return new Promise(() => {});
      case 'failing':
        return buildErrorResponse(503, 'unavailable');
      case 'empty':
        return new Response('');
      case 'html':
        return new Response('<html>Sign in to the Wi-Fi</html>');
      case 'truncated':
        return new Response('{"beaches": [{"id": "bo');
      case 'slow': {
        const response = await this.route(request, url);
        await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
        return response;
      }
      case 'ok':
        return this.route(request, url);
    }
  }

  private async route(
    { method, headers }: Request,
    url: URL,
  ): Promise<Response> {
    for (const route of this.routes) {
      const match = route.method === method && route.pattern.exec(url.pathname);
      if (match) {
        const pathParameters = match.slice(1).map(decodeURIComponent);
        const body = await route.handle({ url, pathParameters, headers });
        return body instanceof Response ? body : Response.json(body);
      }
    }
    return buildErrorResponse(404, 'not_found');
  }
}
