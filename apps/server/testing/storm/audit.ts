import { MAX_AUTOMATIC_OFFERS } from '@repair/contract/offers';
import { canMove } from '@repair/contract/request-status';

const ENDS_A_JOB = ['matching', 'completed', 'cancelled'];
/** Passed through on the way to another status, whose notice they share. */
const MOMENTARY = ['submitted', 'matching'];

/** What the servers acknowledged, and what went wrong. */
export function createLedger() {
  const faults = [];
  return {
    requests: [],
    events: [],
    declinedOffers: [],
    messages: [],
    alerts: [],
    replies: new Map(),
    counts: { kills: 0, repeats: 0 },
    faults,
    fault: (text) => void faults.push(text),
  };
}

/** Gives a function from a key to the rows that have it. */
function indexBy(rows, keyOf) {
  const index = new Map();
  for (const row of rows) {
    if (!index.has(keyOf(row))) index.set(keyOf(row), []);
    index.get(keyOf(row)).push(row);
  }
  return (key) => index.get(key) ?? [];
}

function lostWrites({ requests, request_events, offers, messages, safety_alerts }, ledger) {
  const missing = (kind, ids, rows) => {
    const stored = new Set(rows.map(({ id }) => id));
    return ids.filter((id) => !stored.has(id)).map((id) => `${kind} ${id} was lost`);
  };
  const events = request_events.map((row) => ({ id: `${row.request_id} ${row.status}` }));
  const ended = offers.filter(({ state }) => ['declined', 'expired', 'withdrawn'].includes(state));
  return [
    ...missing(
      'Request',
      ledger.requests.map(({ id }) => id),
      requests,
    ),
    ...missing(
      'Status',
      ledger.events.map((event) => `${event.requestId} ${event.status}`),
      events,
    ),
    ...missing('Decline', ledger.declinedOffers, ended),
    ...missing('Message', ledger.messages, messages),
    ...missing('Alert', ledger.alerts, safety_alerts),
    ...(requests.length > ledger.requests.length ? ['A repeat made a second request'] : []),
  ];
}

/** Over the whole storm: nobody took a job before their last one had ended. */
function doubleBookings({ request_events }) {
  const historyOf = indexBy(request_events, (event) => event.request_id);
  const jobs = request_events
    .filter(({ status }) => status === 'accepted')
    .map(({ id, request_id, actor_id, at }) => {
      const end = historyOf(request_id).find(
        (later) => later.id > id && ENDS_A_JOB.includes(later.status),
      );
      return { technicianId: actor_id, from: at, to: end?.at ?? Infinity };
    });
  const jobsOf = indexBy(jobs, (job) => job.technicianId);
  return jobs
    .filter((job) =>
      jobsOf(job.technicianId).some(
        (other) => other !== job && other.from <= job.from && job.from < other.to,
      ),
    )
    .map(({ technicianId }) => `Technician ${technicianId} had two jobs at once`);
}

function* requestFaults({ requests, request_events, offers, support_items, outbox }) {
  const historyOf = indexBy(request_events, (event) => event.request_id);
  const offersFor = indexBy(offers, (offer) => offer.request_id);
  const itemsFor = indexBy(
    support_items.filter((item) => !item.closed_at),
    (item) => item.subject_id,
  );
  const noticesOf = indexBy(
    outbox.filter(({ state }) => state === 'sent'),
    ({ recipient, link, message }) => `${recipient} ${link} ${message.replace('again_', '')}`,
  );
  for (const { id, status, requester_id } of requests) {
    const history = historyOf(id).map((event) => event.status);
    if (
      history.at(-1) !== status ||
      history.slice(1).some((to, index) => !canMove(history[index], to))
    )
      yield `Request ${id} is ${status} after ${history}`;
    const withSupport = status === 'unmatched' && itemsFor(id).length > 0;
    const engaged = offersFor(id).some(({ state }) => state === 'live' || state === 'accepted');
    if (engaged || !(withSupport || status === 'completed' || status === 'cancelled'))
      yield `Request ${id} is stuck in ${status}`;
    if (offersFor(id).filter((offer) => !offer.offered_by).length > MAX_AUTOMATIC_OFFERS)
      yield `Request ${id} had ${offersFor(id).length} offers`;
    for (const reached of new Set(history.filter((step) => !MOMENTARY.includes(step)))) {
      const times = history.filter((step) => step === reached).length;
      const told = noticesOf(`${requester_id} /requests/${id} dispatch:notices.${reached}`).length;
      if (told !== times) yield `Request ${id} was ${reached} ${times} times, with ${told} notices`;
    }
  }
}

function* alertFaults({ safety_alerts, alert_recipients, alert_deliveries }) {
  const recipientsOf = indexBy(alert_recipients, (recipient) => recipient.alert_id);
  const deliveriesTo = indexBy(alert_deliveries, (delivery) => delivery.recipient_id);
  // An alert that a later one overtook before it left is rightly dropped.
  const handled = ({ state, reason }) => state === 'sent' || reason === 'superseded';
  for (const { id } of safety_alerts) {
    const reached = recipientsOf(id).filter((recipient) =>
      deliveriesTo(recipient.id).some(handled),
    );
    if (reached.length !== 2) yield `Alert ${id} reached ${reached.length} of its 2 contacts`;
  }
}

/** Reads the tables once every process has stopped. Adds to the faults, and gives the figures. */
export async function audit(db, ledger) {
  const tables = {};
  for (const name of [
    'requests',
    'request_events',
    'offers',
    'support_items',
    'outbox',
    'messages',
    'safety_alerts',
    'alert_recipients',
  ])
    tables[name] = await db.selectFrom(name).selectAll().orderBy('id').execute();
  tables.alert_deliveries = await db.selectFrom('alert_deliveries').selectAll().execute();

  for (const check of [lostWrites, doubleBookings, requestFaults, alertFaults])
    ledger.faults.push(...check(tables, ledger));
  const waiting = tables.outbox.filter((row) => !row.settled_at && row.created_at <= ledger.calmAt);
  for (const { message } of waiting) ledger.fault(`A notice never left: ${message}`);

  const withStatus = indexBy(tables.requests, ({ status }) => status);
  if (withStatus('completed').length === 0) ledger.fault('No job was completed');
  return {
    requests: tables.requests.length,
    completed: withStatus('completed').length,
    cancelled: withStatus('cancelled').length,
    'with support': withStatus('unmatched').length,
    offers: tables.offers.length,
    'offers that lapsed': tables.offers.filter(({ state }) => state === 'expired').length,
    messages: tables.messages.length,
    alerts: tables.safety_alerts.length,
    'safety check answers': ledger.replies.size,
    notices: tables.outbox.length,
    'notices tried twice': tables.outbox.filter(({ attempts }) => attempts > 1).length,
  };
}
