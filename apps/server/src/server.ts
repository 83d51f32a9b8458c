import type { AddressInfo } from 'node:net';

import type { Route } from '@repair/contract/route';
import { SOCKET_PATH } from '@repair/contract/socket';
import type { Logger } from 'pino';

import { accounts } from '#features/accounts/routes';
import { createAuthenticator } from '#features/accounts/sessions';
import { alerts } from '#features/alerts/routes';
import { chat } from '#features/chat/routes';
import { community } from '#features/community/routes';
import { supportConsole } from '#features/console/routes';
import { deletion } from '#features/deletion/routes';
import { dispatch } from '#features/dispatch/routes';
import { household } from '#features/household/routes';
import { media } from '#features/media/routes';
import { payments } from '#features/payments/routes';
import { places } from '#features/places/routes';
import { preferences } from '#features/preferences/routes';
import { providerSignIn } from '#features/provider-sign-in/routes';
import { reviews } from '#features/reviews/routes';
import { service } from '#features/service/routes';
import { supportItems } from '#features/support-items/routes';
import { technicians } from '#features/technicians/routes';
import type { Clock } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Storage } from '#platform/database/open';
import { createSweeps } from '#platform/deadlines';
import { createHttp } from '#platform/http/create-http';
import { drain } from '#platform/http/drain';
import { logCalls } from '#platform/http/log-calls';
import { type Call, createRouter } from '#platform/http/routes';
import { serveWebApp } from '#platform/http/web-app';
import { claimDataFor, loadSecret } from '#platform/installation';
import { forgetLapsedWindows } from '#platform/limits';
import { originOf } from '#platform/origin';
import { createOutbox } from '#platform/outbox/outbox';
import { type Bus, createLocalBus } from '#platform/realtime/bus';
import { openPostgresBus } from '#platform/realtime/postgres-bus';
import { createSockets } from '#platform/realtime/sockets';
import type { Feature, Registry } from '#platform/registry';
import type { Settings } from '#platform/settings';
import type { Providers } from '#providers/providers';

const FEATURES: Feature[] = [
  service,
  accounts,
  providerSignIn,
  places,
  supportItems,
  technicians,
  household,
  dispatch,
  alerts,
  media,
  chat,
  payments,
  reviews,
  community,
  preferences,
  supportConsole,
  deletion,
];

const UPKEEP_EVERY_MS = 60_000;

export interface ServerOptions {
  settings: Settings;
  log: Logger;
  /** Stays open after the server closes. */
  storage: Storage;
  clock: Clock;
  createProviders(bus: Bus): Providers | Promise<Providers>;
  /** The folder of the app's web build. */
  webRoot?: string;
  extraFeatures?: Feature[];
}

export type Server = Awaited<ReturnType<typeof startServer>>;

/** Listens at once. Deadlines are swept only after `startTimers`, or on `catchUp`. */
export async function startServer(options: ServerOptions) {
  const { settings, log, clock, storage } = options;
  const { db } = storage;
  await claimDataFor(db, settings.demo ? 'demo' : 'serve');
  const bus = settings.databaseUrl
    ? await openPostgresBus(settings.databaseUrl, log)
    : createLocalBus();
  let url = '';
  const context: Context = {
    db,
    clock,
    bus,
    log,
    settings,
    providers: await options.createProviders(bus),
    secret: await loadSecret(db),
    publicUrl: () => settings.publicUrl ?? url,
    wakeOutbox: (lanes) => outbox.wake(lanes),
  };

  const outbox = createOutbox(context);
  const sweeps = createSweeps(context);
  const authenticate = createAuthenticator(context);
  const sockets = createSockets(context, authenticate);
  const http = await createHttp(context);
  logCalls(http, log);
  http.get(SOCKET_PATH, { websocket: true }, sockets.accept);
  if (options.webRoot) await serveWebApp(http, options.webRoot);

  const addRoute = createRouter(http, context, authenticate);
  const routes: Route[] = [];
  const preludes = new Map<Route, (call: never) => Promise<void>>();
  const registry: Registry = {
    context,
    outbox,
    routes,
    route(route, handle) {
      routes.push(route);
      addRoute(route, (call) => {
        const prelude = preludes.get(route);
        return prelude ? prelude(call as never).then(() => handle(call)) : handle(call);
      });
    },
    sweep: sweeps.add,
    onFrame: sockets.onFrame,
    async catchUp() {
      await sweeps.runAll();
      await outbox.flush();
    },
  };
  sweeps.add(forgetLapsedWindows);
  for (const feature of [...FEATURES, ...(options.extraFeatures ?? [])]) await feature(registry);

  await http.listen({ port: settings.port, host: settings.host });
  url = originOf(settings.host, (http.server.address() as AddressInfo).port);

  let upkeep: NodeJS.Timeout | undefined;
  return {
    ...registry,
    url,
    /** Runs `prelude` ahead of a route's handler, once the caller and the input are checked. */
    before<R extends Route>(route: R, prelude: (call: Call<R>) => Promise<void>) {
      preludes.set(route, prelude);
    },
    startTimers() {
      sweeps.start();
      outbox.start();
      const maintain = () =>
        storage.maintain?.(db).catch((err: unknown) => log.error({ err }, 'upkeep failed'));
      upkeep = setInterval(maintain, UPKEEP_EVERY_MS);
    },
    /** Finishes the calls and sends under way, and takes no more. */
    async close() {
      clearInterval(upkeep);
      await drain(http);
      await sweeps.stop();
      await outbox.stop();
      await bus.close();
    },
  };
}
