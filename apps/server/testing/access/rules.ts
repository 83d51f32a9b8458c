import { BUSINESS, HOME, north, PDF } from '../world';
import { LINES } from './scene';

const TECHNICIANS = ['technician', 'offered', 'left', 'applicant'];
const MANAGERS = ['manager', 'otherManager'];
const CUSTOMERS = ['owner', 'relative', 'neighbour', ...TECHNICIANS, ...MANAGERS];
const SIGNED_IN = [...CUSTOMERS, 'support'];
const ANYONE = ['stranger', 'signedOut', ...SIGNED_IN];
const ON_THE_JOB = ['owner', 'technician'];
const NEW_PHONE = '+16175559000';

/** These people succeed, or get `status`. Everyone else is refused, and changes nothing. */
const only = (who, route, input = {}, extra = {}) => ({
  who: [who].flat(),
  route,
  input,
  ...extra,
});

/**
 * Each of these people acts on their own data, so a rule of the product may refuse some of them,
 * though not the first. Everyone else is refused, and changes nothing.
 */
const own = (who, route, input = {}) => only(who, route, input, { own: true });

const on = ({ id }, body?) => ({ params: { id }, body });
const each = (routes, rule) => routes.map((route) => rule(route));
const because = { reason: 'A good reason' };

const publicRules = ({ qrToken, alertToken, payment }) => [
  ...each(
    [
      'GET /health',
      'GET /service',
      'GET /openapi.json',
      'GET /auth/provider',
      'POST /auth/provider/start',
    ],
    (route) => only(ANYONE, route),
  ),
  only(ANYONE, 'POST /auth/sms/start', { body: { phone: NEW_PHONE } }),
  only(
    ANYONE,
    'POST /auth/sms/verify',
    { body: { phone: NEW_PHONE, code: '123456' } },
    { status: 400 },
  ),
  only(ANYONE, 'POST /auth/provider', { body: { idToken: 'a.b.c' } }, { status: 400 }),
  only(
    ANYONE,
    'POST /auth/provider/link',
    { body: { phone: NEW_PHONE, code: '123456', ticket: 'guess' } },
    { status: 400 },
  ),
  // Whoever holds one of these links may use it, and sees only what it is for.
  only(ANYONE, 'GET /responder/:token', { params: { token: qrToken } }),
  only(
    ANYONE,
    'GET /a/:token',
    { params: { token: alertToken } },
    { shows: ['trapped in the attic'] },
  ),
  only(ANYONE, 'POST /a/:token', { params: { token: alertToken }, body: { answer: 'on_it' } }),
  only(ANYONE, 'POST /payments/:id/callback', on(payment)),
  only(ANYONE, 'GET /payments/:id/return', on(payment)),
];

const accountRules = () => [
  ...each(
    [
      'GET /me',
      'DELETE /me',
      'DELETE /me/device',
      'POST /auth/sign-out',
      'POST /auth/sign-out-others',
    ],
    (route) => own(SIGNED_IN, route),
  ),
  own(SIGNED_IN, 'PATCH /me', { body: { displayName: 'New Name' } }),
  only([], 'PATCH /me', { body: { role: 'support' } }, { alsoRefusedWith: 400 }),
  own(SIGNED_IN, 'PUT /me/device', { body: { pushToken: 'new-token', platform: 'ios' } }),
  only(SIGNED_IN, 'POST /geocode', { body: { address: 'Cambridge, MA 02139' } }),
  only(SIGNED_IN, 'POST /eta', { body: { from: HOME, to: north(1) } }),
];

const householdRules = ({ alert, contact, membership, invite }) => [
  ...each(
    [
      'GET /household',
      'GET /household/preview',
      'POST /household/confirm',
      'POST /household/qr',
      'POST /household/qr/replaced',
      'GET /network',
      'POST /network/invite',
      'GET /network/memberships',
      'GET /alerts',
      'GET /alerts/overview',
      'GET /alerts/received',
    ],
    (route) => own(SIGNED_IN, route),
  ),
  own(SIGNED_IN, 'PUT /household', {
    body: {
      address: '5 Main Street',
      ...HOME,
      occupants: [{ label: 'Al', ageBand: 'teen' }],
      publicFields: ['address'],
    },
  }),
  own(SIGNED_IN, 'POST /network', { body: { label: 'Uncle', phone: NEW_PHONE } }),
  own(SIGNED_IN, 'POST /network', { body: { label: 'Next door', inviteCode: invite.code } }),
  own(SIGNED_IN, 'PUT /network/texts', { body: { stopped: true } }),
  only('owner', 'DELETE /network/:id', on(contact)),
  only('relative', 'DELETE /network/memberships/:id', on(membership)),
  own(SIGNED_IN, 'POST /alerts', { body: { status: 'safe', ...HOME } }),
  only('owner', 'POST /alerts', { body: { id: alert.id, status: 'safe' } }, { status: 409 }),
  only('owner', 'GET /alerts/:id', on(alert)),
  only('owner', 'POST /alerts/:id/retry', on(alert)),
  only('relative', 'GET /alerts/received/:id', on(alert)),
  only('relative', 'PUT /alerts/received/:id/answer', on(alert, { answer: 'on_it' })),
];

const dispatchRules = ({ job, waiting, offer }) => [
  own(SIGNED_IN, 'POST /requests', { body: { category: 'burst_pipe', ...north(200) } }),
  only(
    'owner',
    'POST /requests',
    { body: { id: job.id, category: 'fire', ...HOME } },
    { status: 409 },
  ),
  own(SIGNED_IN, 'GET /requests'),
  only(ON_THE_JOB, 'GET /requests/:id', on(job)),
  only('owner', 'GET /requests/:id', on(waiting)),
  only('owner', 'POST /requests/:id/cancel', on(job)),
  only('owner', 'POST /requests/:id/rematch', on(job), { status: 409 }),
  only('technician', 'POST /requests/:id/status', on(job, { status: 'en_route' })),
  only([], 'POST /requests/:id/status', on(waiting, { status: 'en_route' })),
  only('technician', 'POST /requests/:id/withdraw', on(job, because)),
  only('offered', 'POST /offers/:id/accept', on(offer), { shows: ['cellar is filling'] }),
  only('offered', 'POST /offers/:id/decline', on(offer)),
  own(TECHNICIANS, 'GET /technician'),
  own(TECHNICIANS, 'GET /technician/work'),
  own(TECHNICIANS, 'PUT /technician', { body: BUSINESS }),
  own(TECHNICIANS, 'POST /technician/documents', { file: PDF }),
  own(TECHNICIANS, 'PUT /technician/availability', { body: { available: false } }),
  own(TECHNICIANS, 'POST /technician/location', { body: north(1) }),
];

const threadRules = (members, thread, message, file) => [
  only(members, 'GET /threads/:id', on(thread)),
  only(members, 'GET /threads/:id/messages', on(thread)),
  only(members, 'POST /threads/:id/messages', on(thread, { body: 'Hello' })),
  only(members, 'POST /threads/:id/read', on(thread, { messageId: message.id })),
  only(members, 'POST /media', { query: { threadId: thread.id }, file }),
];

const chatRules = ({
  job,
  waiting,
  message,
  supportThread,
  supportMessage,
  photo,
  chatPhoto,
  file,
}) => [
  own(SIGNED_IN, 'GET /threads'),
  ...threadRules(ON_THE_JOB, job, message, file),
  ...threadRules(['owner', 'support'], supportThread, supportMessage, file),
  only('owner', 'GET /threads/:id/messages', on(waiting)),
  only('owner', 'POST /threads/:id/messages', on(job, { id: message.id, body: 'Mine now' }), {
    status: 409,
  }),
  only('owner', 'POST /media', { query: { requestId: job.id }, file }),
  only(
    'owner',
    'POST /media',
    { query: { id: photo.id, threadId: job.id }, file },
    { status: 409 },
  ),
  only(ON_THE_JOB, 'GET /media/:id', on(photo)),
  only(ON_THE_JOB, 'GET /media/:id', on(chatPhoto)),
];

const paymentRules = ({ cast, unbilled, billed, paid }) => [
  own(SIGNED_IN, 'GET /history'),
  only(ON_THE_JOB, 'GET /requests/:id/bill', on(billed)),
  only('technician', 'PUT /requests/:id/amount', on(unbilled, { lines: LINES })),
  only('owner', 'POST /requests/:id/payment', on(billed, {})),
  only('owner', 'POST /requests/:id/dispute', on(billed, because)),
  only('owner', 'GET /requests/:id/review', on(paid)),
  only('owner', 'PUT /requests/:id/review', on(paid, { stars: 4 })),
  only(SIGNED_IN, 'GET /technicians/:id', on(cast.technician)),
];

const communityRules = ({ unit, emptyUnit, check }) => {
  const details = { label: 'Flat 9', address: '9 Main Street', ...HOME };
  const byInvite = { body: { inviteCode: emptyUnit.invite.code } };
  const buyers = [...MANAGERS, ...CUSTOMERS.filter((name) => !MANAGERS.includes(name))];
  return [
    own(buyers, 'GET /community/plan'),
    own(buyers, 'POST /community/plan', { body: { plan: 'large' } }),
    own(buyers, 'POST /community/plan/restore', { body: {} }),
    own(MANAGERS, 'POST /demo/billing', { body: { status: 'past_due' } }),
    own(MANAGERS, 'GET /community/dashboard'),
    own(MANAGERS, 'GET /community/units'),
    own(MANAGERS, 'POST /community/units', { body: details }),
    only(
      'manager',
      'POST /community/units',
      { body: { ...details, id: unit.id } },
      { status: 409 },
    ),
    only('manager', 'PUT /community/units/:id', on(unit, details)),
    only('manager', 'DELETE /community/units/:id', on(unit)),
    only('manager', 'POST /community/units/:id/invite', on(emptyUnit)),
    only('manager', 'DELETE /community/units/:id/resident', on(unit)),
    only('manager', 'POST /community/units/:id/requests', on(unit, { category: 'fire' })),
    own(MANAGERS, 'POST /community/checks', { body: {} }),
    only('manager', 'POST /community/checks', { body: { id: check.id } }),
    only('manager', 'POST /community/checks/:id/end', on(check)),
    own(SIGNED_IN, 'GET /residency'),
    own(SIGNED_IN, 'DELETE /residency'),
    own(SIGNED_IN, 'POST /residency/answer', { body: { status: 'safe', ...HOME } }),
    own(SIGNED_IN, 'POST /residency/preview', byInvite),
    own(
      ['neighbour', ...SIGNED_IN.filter((name) => name !== 'neighbour')],
      'PUT /residency',
      byInvite,
    ),
  ];
};

const supportRules = ({ cast, document, job, unmatched, paid, billed }) => {
  const onTechnician = ({ id }, body?) => ({ params: { userId: id }, body });
  return [
    only('support', 'GET /support/queue'),
    only('support', 'GET /support/technicians', { query: { search: 'Harbor' } }),
    only('support', 'GET /support/technicians/:userId', onTechnician(cast.applicant)),
    only('support', 'GET /support/documents/:id', on(document)),
    only('support', 'POST /support/technicians/:userId/approve', onTechnician(cast.applicant, {})),
    only(
      'support',
      'POST /support/technicians/:userId/refuse',
      onTechnician(cast.applicant, because),
    ),
    only('support', 'POST /support/technicians/:userId/suspend', onTechnician(cast.technician, {})),
    only('support', 'GET /support/requests/:id', on(unmatched)),
    only(
      'support',
      'POST /support/requests/:id/offer',
      on(unmatched, { technicianId: cast.left.id }),
    ),
    only('support', 'POST /support/requests/:id/cancel', on(unmatched, because)),
    only('support', 'GET /support/requests/:id/dispute', on(paid)),
    only('support', 'POST /support/requests/:id/dispute/close', on(paid, because)),
    only('support', 'POST /support/requests/:id/refund', on(paid, because)),
    // Support reaches only what has come to its queue.
    only([], 'GET /support/requests/:id', on(job)),
    only([], 'POST /support/requests/:id/cancel', on(job, because)),
    only([], 'GET /support/requests/:id/dispute', on(billed)),
  ];
};

const FEATURES = [
  publicRules,
  accountRules,
  householdRules,
  dispatchRules,
  chatRules,
  paymentRules,
  communityRules,
  supportRules,
];

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** Who may call each route, said apart from the code that decides it. */
export const routeRules = (scene) => FEATURES.flatMap((rules) => rules(scene));

/** The same for each frame that a client may send. */
export const frameRules = ({ job, supportThread }) => [
  only(SIGNED_IN, 'ping'),
  only(SIGNED_IN, 'notice.ack', { id: job.id }),
  only(ON_THE_JOB, 'message.send', { threadId: job.id, body: 'Hello' }),
  only(['owner', 'support'], 'message.send', { threadId: supportThread.id, body: 'Hello' }),
  only(TECHNICIANS, 'tech.location', north(1)),
  // A socket keeps the account that it first signed in as.
  only([], 'auth', { token: 'another' }, { alsoRefusedWith: 'malformed_request' }),
];
