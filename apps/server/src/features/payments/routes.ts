import { html } from '@repair/contract/html';
import { paymentRoutes } from '@repair/contract/payments';

import { languageOf } from '#platform/http/language';
import { sendPage } from '#platform/http/page';
import type { Feature } from '#platform/registry';
import { translate } from '#platform/texts';

import { followPayments, promptCheck } from './follow-payments';
import { readHistory } from './history';
import { questionAmount } from './question-amount';
import { sendAmount } from './send-amount';
import { startPayment } from './start-payment';
import { billView } from './views';

export const payments: Feature = ({ context, route, sweep }) => {
  route(paymentRoutes.bill, ({ caller, params }) => billView(context, params.id, caller.id));

  route(paymentRoutes.sendAmount, async ({ caller, params, body }) => {
    await sendAmount(context, params.id, caller.id, body.lines);
    return billView(context, params.id, caller.id);
  });

  route(paymentRoutes.pay, ({ caller, params, body }) =>
    startPayment(context, { requestId: params.id, payerId: caller.id, ...body }),
  );

  route(paymentRoutes.question, async ({ caller, params, body }) => {
    await questionAmount(context, params.id, caller.id, body.reason);
    return billView(context, params.id, caller.id);
  });

  route(paymentRoutes.callback, ({ params }) => promptCheck(context, params.id));

  route(paymentRoutes.returnPage, async ({ params, request, reply }) => {
    const language = languageOf(request);
    const status = await promptCheck(context, params.id);
    const title = translate(language, `payments:return_page.${status}`);
    return sendPage(reply, {
      language,
      title,
      demo: context.settings.demo,
      body: html`<h1>${title}</h1>
        <p>${translate(language, 'payments:return_page.go_back')}</p>`,
    });
  });

  route(paymentRoutes.history, ({ caller, query }) =>
    readHistory(context, caller.id, query.cursor),
  );

  sweep(followPayments);
};
