import categories from '@repair/contract/translations/en/categories.json';
import validation from '@repair/contract/translations/en/validation.json';

import accounts from './en/accounts.json';
import alerts from './en/alerts.json';
import chat from './en/chat.json';
import common from './en/common.json';
import community from './en/community.json';
import supportConsole from './en/console.json';
import deletion from './en/deletion.json';
import demo from './en/demo.json';
import dispatch from './en/dispatch.json';
import household from './en/household.json';
import media from './en/media.json';
import payments from './en/payments.json';
import places from './en/places.json';
import providerSignIn from './en/provider_sign_in.json';
import reviews from './en/reviews.json';
import support from './en/support.json';
import technicians from './en/technicians.json';

export const english = {
  categories,
  validation,
  accounts,
  alerts,
  chat,
  common,
  console: supportConsole,
  demo,
  dispatch,
  household,
  media,
  places,
  provider_sign_in: providerSignIn,
  deletion,
  community,
  reviews,
  payments,
  support,
  technicians,
};
