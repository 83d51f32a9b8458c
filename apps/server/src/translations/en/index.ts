import categories from '@repair/contract/translations/en/categories.json';
import validation from '@repair/contract/translations/en/validation.json';

import accounts from './accounts.json';
import alerts from './alerts.json';
import chat from './chat.json';
import common from './common.json';
import community from './community.json';
import supportConsole from './console.json';
import deletion from './deletion.json';
import demo from './demo.json';
import dispatch from './dispatch.json';
import household from './household.json';
import media from './media.json';
import payments from './payments.json';
import places from './places.json';
import providerSignIn from './provider_sign_in.json';
import reviews from './reviews.json';
import support from './support.json';
import technicians from './technicians.json';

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
