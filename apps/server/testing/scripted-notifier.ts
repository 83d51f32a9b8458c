/** A Notifier that keeps every call, and answers as `push` and `sms` say. Tests reassign those. */
export function scriptedNotifier() {
  const script = {
    calls: [],
    push: () => 'sent',
    sms: () => 'sent',
    textsTo: (to) => script.calls.filter((call) => call.to === to).map(({ text }) => text),
  };
  async function take(call) {
    script.calls.push(call);
    return script[call.channel](call);
  }
  return Object.assign(script, {
    sendPush: (to, title, body) => take({ channel: 'push', to, text: `${title}\n${body}` }),
    sendSms: (to, text) => take({ channel: 'sms', to, text }),
  });
}

export const unreachable = () => {
  throw new Error('connection refused');
};

/** An answer that waits for `release`; `reached` resolves at the first call. */
export function hang() {
  let release, reach;
  const released = new Promise((resolve) => (release = resolve));
  const reached = new Promise((resolve) => (reach = resolve));
  const answer = async () => {
    reach();
    return (await released)();
  };
  return { answer, reached, release: (outcome = () => 'sent') => release(outcome) };
}

/** Restarts a test server with a scripted Notifier. */
export async function withScriptedNotifier(world) {
  const notifier = scriptedNotifier();
  await world.restart({ providers: { notifier } });
  return notifier;
}
