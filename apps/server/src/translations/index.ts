import categories from '@repair/contract/translations/en/categories.json';
import validation from '@repair/contract/translations/en/validation.json';

import accounts from './en/accounts.json';
import alerts from './en/alerts.json';
import chat from './en/chat.json';
import common from './en/common.json';
import supportConsole from './en/console.json';
import demo from './en/demo.json';
import dispatch from './en/dispatch.json';
import household from './en/household.json';
import media from './en/media.json';
import places from './en/places.json';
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
  support,
  technicians,
};
