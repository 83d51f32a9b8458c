import { systemClock } from '#platform/clock';
import { openStorage } from '#platform/database/open';
import { SetupError } from '#platform/errors';
import { createLog } from '#platform/log';
import { isPrivateInTransit, NEEDS_HTTPS } from '#platform/origin';
import { readSettings, type Settings } from '#platform/settings';
import { createKannelSms } from '#providers/kannel';
import { loadOperatorProviders } from '#providers/operator-module';
import { createSocketPush, withBrowsers } from '#providers/socket-push';
import { openRouter } from '#providers/valhalla-router';

import { startServer } from '../server';
import { explainListenFault, stopOnSignal, WEB_ROOT } from './run-until-stopped';

const NO_SMS =
  'SMS_GATEWAY_URL: sign-in codes and alerts need a way to send SMS. Set it, or set PROVIDERS to a module that exports sendSms.';
const NO_SUPPORT =
  'SUPPORT_PHONES: list at least one number. Support agents vet technicians and take unmatched requests.';

function findAddressFault({ publicUrl, trustProxy }: Settings) {
  if (!publicUrl) {
    return 'PUBLIC_URL: set the address at which people reach this server. QR stickers carry it for years.';
  }
  const { protocol, href, origin } = new URL(publicUrl);
  if (href !== `${origin}/`) return `PUBLIC_URL: must be a bare address, such as ${origin}`;
  if (!isPrivateInTransit(publicUrl)) return `PUBLIC_URL: ${NEEDS_HTTPS}`;
  if (protocol === 'https:' && !trustProxy) {
    return 'TRUST_PROXY: name the address of the proxy that serves https, such as loopback. Otherwise all users would share one rate limit.';
  }
  return undefined;
}

export async function runServe() {
  const settings = readSettings('serve', process.env);
  const { smsGatewayUrl, providersModule, supportPhones } = settings;
  const own = providersModule ? await loadOperatorProviders(providersModule) : {};
  const sendSms = own.sendSms ?? (smsGatewayUrl ? createKannelSms(smsGatewayUrl) : undefined);
  const faults = [
    !sendSms && NO_SMS,
    supportPhones.length === 0 && NO_SUPPORT,
    findAddressFault(settings),
  ].filter(Boolean);
  if (!sendSms || faults.length > 0) throw new SetupError(faults.join('\n'));

  const log = createLog(settings);
  const storage = await openStorage(settings, log);
  const router = await openRouter(settings, log);
  const server = await startServer({
    settings,
    log,
    storage,
    clock: systemClock,
    createProviders(bus) {
      const socketPush = createSocketPush(bus);
      const sendPush = own.sendPush ? withBrowsers(own.sendPush, socketPush) : socketPush;
      return {
        notifier: { sendSms, sendPush },
        router,
        payments: own.payments,
        billing: own.billing,
      };
    },
    webRoot: WEB_ROOT,
  }).catch(explainListenFault);
  // Node would print the error's message, which may quote what a user typed.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  server.startTimers();
  stopOnSignal(async () => {
    log.info('stopping');
    await server.close();
    await storage.close();
    log.info('stopped');
  });
  log.info(
    {
      url: server.url,
      database: settings.databaseUrl ? 'postgresql' : 'embedded',
      sms: own.sendSms ? 'providers' : 'gateway',
      push: own.sendPush ? 'providers' : 'socket',
      payments: Boolean(own.payments),
      billing: Boolean(own.billing),
      roads: Boolean(router),
    },
    'listening',
  );
}
