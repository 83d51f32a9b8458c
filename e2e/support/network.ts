const links = new WeakMap();

/** The browser logs each refused or cut-off call by itself. A 5xx is never expected. */
const EXPECTED_LOGS = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|CONNECTION_|EMPTY_RESPONSE|FAILED)/,
  /^WebSocket connection to .* failed/,
];

/** Adds to `problems` each console error, and each request to another host, which it also stops. */
export async function watchContext(context, serverUrl, problems) {
  const { host } = new URL(serverUrl);
  const link = { reachable: true, sockets: new Set() };
  links.set(context, link);

  context.on('weberror', (event) => problems.push(`Uncaught: ${event.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_LOGS.some((log) => log.test(message.text()))) {
      problems.push(`Console error: ${message.text()}`);
    }
  });

  const isForeign = (url) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== host;
  const isCutOff = (url) => !link.reachable && !url.pathname.startsWith('/app');

  await context.route(isCutOff, (route) => route.abort('internetdisconnected'));
  await context.route(isForeign, (route) => {
    problems.push(`Request to another host: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(/./, (socket) => {
    const foreign = isForeign(new URL(socket.url()));
    if (foreign) problems.push(`Socket to another host: ${socket.url()}`);
    if (foreign || !link.reachable) return socket.close();
    link.sockets.add(socket).add(socket.connectToServer());
  });
}

/** Cuts or restores one person's API and socket. The app's own files still load, as on a phone. */
export async function setReachable(page, reachable) {
  const link = links.get(page.context());
  link.reachable = reachable;
  if (!reachable) {
    await Promise.all([...link.sockets].map((socket) => socket.close()));
    link.sockets.clear();
  }
  await page.evaluate((name) => dispatchEvent(new Event(name)), reachable ? 'online' : 'offline');
}
