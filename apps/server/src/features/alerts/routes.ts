import { alertRoutes } from '@repair/contract/alerts';
import { networkRoutes } from '@repair/contract/network';

import { loadUser } from '#features/accounts/users';
import { languageOf } from '#platform/http/language';
import { sendPage } from '#platform/http/page';
import type { Feature } from '#platform/registry';
import { transact } from '#platform/work';

import { answerPage } from './answer-page';
import { contactsOf, contactView } from './contacts';
import { TOPIC_KIND } from './deliveries';
import { addContact, removeContact } from './edit-network';
import { followOutcomes } from './follow-outcomes';
import { issueInvite } from './invites';
import { listReceived, listSent, overview } from './lists';
import { leaveNetwork, listMemberships, setTextsStopped } from './memberships';
import { answerCall, contactWithAccount, contactWithLink, receivedView } from './received';
import { remindUnanswered } from './remind';
import { loadOwnAlert, retryAlert, sendAlert } from './send-alert';
import { sentView } from './views';

const network: Feature = ({ context, route }) => {
  route(networkRoutes.list, async ({ caller }) => ({
    items: (await contactsOf(context, caller.id)).map(contactView),
  }));
  route(networkRoutes.add, ({ caller, body }) => addContact(context, caller.id, body));
  route(networkRoutes.remove, ({ caller, params }) => removeContact(context, caller.id, params.id));
  route(networkRoutes.invite, ({ caller }) => issueInvite(context, caller.id));
  route(networkRoutes.memberships, ({ caller }) => listMemberships(context, caller.id));
  route(networkRoutes.leave, ({ caller, params }) => leaveNetwork(context, caller.id, params.id));
  route(networkRoutes.setTexts, ({ caller, body }) =>
    transact(context, async (work) =>
      setTextsStopped(work, await loadUser(work, caller.id), body.stopped),
    ),
  );
};

const sending: Feature = ({ context, route, sweep, outbox }) => {
  outbox.onSettled(TOPIC_KIND, followOutcomes, { fallsBack: true });
  sweep(remindUnanswered);

  route(alertRoutes.send, ({ caller, body }) => sendAlert(context, caller.id, body));
  route(alertRoutes.list, ({ caller, query }) => listSent(context, caller.id, query.cursor));
  route(alertRoutes.overview, ({ caller }) => overview(context, caller.id));
  route(alertRoutes.get, async ({ caller, params }) =>
    sentView(context, await loadOwnAlert(context, caller.id, params.id)),
  );
  route(alertRoutes.retry, ({ caller, params }) => retryAlert(context, caller.id, params.id));
};

const answering: Feature = ({ context, route }) => {
  route(alertRoutes.listReceived, ({ caller, query }) => listReceived(context, caller.id, query));
  route(alertRoutes.getReceived, async ({ caller, params }) =>
    receivedView(context, await contactWithAccount(context, caller.id, params.id)),
  );
  route(alertRoutes.answer, ({ caller, params, body }) =>
    transact(context, async (work) => {
      const contact = await contactWithAccount(work, caller.id, params.id);
      await answerCall(work, contact, body.answer);
      return receivedView(work, contact);
    }),
  );

  route(alertRoutes.page, async ({ params, request, reply }) => {
    const contact = await contactWithLink(context, params.token);
    const alert = await receivedView(context, contact);
    return sendPage(reply, answerPage(context, alert, contact, languageOf(request)));
  });
  route(alertRoutes.submitPage, async ({ params, body, reply }) => {
    await transact(context, async (work) => {
      const contact = await contactWithLink(work, params.token);
      const person = { id: contact.user_id, phone: contact.phone };
      if (body.answer) await answerCall(work, contact, body.answer);
      if (body.texts) await setTextsStopped(work, person, body.texts === 'stop');
    });
    const part = body.texts ? 'texts' : 'answer';
    return reply.redirect(`${params.token}#${part}`, 303);
  });
};

export const alerts: Feature = async (registry) => {
  for (const part of [network, sending, answering]) await part(registry);
};
