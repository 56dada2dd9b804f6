import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { accountRoutes, signIn } from './accountRoutes';
import { clientRoutes } from './clientRoutes';
import { planRoutes } from './planRoutes';
import { HttpError, type Route } from './route';
import { sessionRoutes } from './sessionRoutes';
import { createState } from './state';

const ROUTES = [
  ...accountRoutes,
  ...clientRoutes,
  ...planRoutes,
  ...sessionRoutes,
];

/** `stall` never answers. `drop_response` handles the request and then closes the connection. */
export type Fault =
  | { type: 'stall' }
  | { type: 'drop_response' }
  | { type: 'refuse'; status: number; code: string };

type FaultRule = { path: RegExp; fault: Fault; remainingCount: number };

function findRoute(
  method: string,
  path: string
): { route: Route; pathId: string } {
  for (const route of ROUTES) {
    const match = new RegExp(
      `^${route.path.replace(/\{\w+\}/, '([^/]+)')}$`
    ).exec(path);
    if (match && route.method === method)
      return { route, pathId: match[1] ?? '' };
  }
  throw new HttpError(404, 'not_found');
}

function sendResponse(response: ServerResponse, status: number, body: unknown) {
  const isFile = Buffer.isBuffer(body);
  response.writeHead(status, {
    'Content-Type': isFile ? 'application/pdf' : 'application/json',
    Connection: 'close',
  });
  response.end(isFile ? body : JSON.stringify(body));
}

/** Starts the in-memory API on a loopback port. It has no business rules, and fails on request. */
export async function startStandInServer(port = 0) {
  const state = createState();
  const requests: {
    method: string;
    path: string;
    userId: string | undefined;
  }[] = [];
  let faultRules: FaultRule[] = [];

  function takeFault(path: string): Fault | undefined {
    const rule = faultRules.find(
      (item) => item.remainingCount > 0 && item.path.test(path)
    );
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ) {
    const method = String(request.method).toLowerCase();
    const [path = ''] = String(request.url).split('?');
    const user = state.usersByToken.get(
      String(request.headers.authorization).replace('Bearer ', '')
    );
    const content = await text(request);
    requests.push({ method, path, userId: user?.id });
    const fault = takeFault(path);
    if (fault?.type === 'stall') return;
    if (fault?.type === 'refuse') throw new HttpError(fault.status, fault.code);

    const { route, pathId } = findRoute(method, path);
    function getUser() {
      if (!user) throw new HttpError(401, 'unauthorized');
      return user;
    }
    if (!path.startsWith('/auth/')) getUser();
    const body = route.handle({
      state,
      pathId,
      getUser,
      body: JSON.parse(content || '{}'),
    });
    if (fault?.type === 'drop_response') response.destroy();
    else sendResponse(response, route.status, body);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      const { status, code } =
        error instanceof HttpError
          ? error
          : { status: 500, code: 'internal_error' };
      sendResponse(response, status, { code, message: String(error) });
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    requests,
    signIn: signIn.bind(null, state),
    /** Applies `fault` to the next `count` requests whose path matches. */
    injectFault(path: RegExp, fault: Fault, count = 1) {
      faultRules.push({ path, fault, remainingCount: count });
    },
    /** Also closes the connections of stalled requests. */
    clearFaults() {
      faultRules = [];
      server.closeAllConnections();
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type StandInServer = Awaited<ReturnType<typeof startStandInServer>>;
