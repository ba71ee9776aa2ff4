import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { resolveLanguage } from '@hoverbook/core/common/language';
import { commonRefusals, Refusal } from '@hoverbook/core/common/refusal';
import { Hono } from 'hono';
import { addAccountRoutes } from './accountRoutes';
import { addCatalogRoutes } from './catalogRoutes';
import { addCircleRoutes } from './circleRoutes';
import { addExamRoutes } from './examRoutes';
import { addNearbyRoutes } from './nearbyRoutes';
import { addPlaceRoutes } from './placeRoutes';
import { findUser, getToken, type ServerContext } from './serverContext';

/** Drop the connection before or after the route has run, or answer 503. */
type Fault = 'dropRequest' | 'dropResponse' | 'unavailable';

function sendRefusal(error, request) {
  if (!(error instanceof Refusal)) throw error;
  const message = error.text[resolveLanguage(request.req.header('accept-language') ?? 'zh')];
  return request.json({ code: error.code, message, requestId: randomUUID() }, error.status);
}

/** The API with its data in memory, on a loopback port. e2e/contract holds it to the backend. */
export async function startInMemoryServer() {
  const context: ServerContext = { app: new Hono(), users: new Map(), sessions: new Map() };
  const pausedRequests = new Map<string, Promise<void>>();
  const network = {
    /** Every request so far, as "METHOD /path". */
    requests: [] as string[],
    chooseFault: (() => undefined) as (requestLine: string) => Fault | undefined,
    /** Requests matching `requestLine` wait until the returned function is called. */
    pauseRequests(requestLine: string) {
      let resumeRequests;
      pausedRequests.set(requestLine, new Promise(resolve => (resumeRequests = resolve)));
      return resumeRequests;
    },
  };

  context.app.onError(sendRefusal);
  context.app.notFound(request => sendRefusal(commonRefusals.notFound(), request));
  context.app.use(async (request, next) => {
    const requestLine = `${request.req.method} ${request.req.path}`;
    network.requests.push(requestLine);
    await pausedRequests.get(requestLine);
    const fault = network.chooseFault(requestLine);
    if (fault === 'dropRequest') request.env.incoming.socket.destroy();
    if (fault === 'dropRequest' || fault === 'unavailable') throw commonRefusals.unavailable();
    if (getToken(request) && !findUser(context, request)) throw commonRefusals.signInRequired();
    await next();
    if (fault === 'dropResponse') request.env.incoming.socket.destroy();
  });
  context.app.get('/health', request => request.json({ status: 'ok' }));

  const areas = {
    // Each area returns the state that tests may read or seed.
    ...addAccountRoutes(context),
    ...addNearbyRoutes(context),
    ...addPlaceRoutes(context),
    ...addCatalogRoutes(context),
    ...addExamRoutes(context),
  };
  const { circle } = addCircleRoutes(context, areas);

  const httpServer = serve({
    fetch: context.app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(httpServer, 'listening');

  return {
    ...context,
    ...areas,
    circle,
    network,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
