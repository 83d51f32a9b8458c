import categories from '@repair/contract/translations/en/categories.json';
import validation from '@repair/contract/translations/en/validation.json';

import accounts from './en/accounts.json';
import alerts from './en/alerts.json';
import chat from './en/chat.json';
import common from './en/common.json';
import community from './en/community.json';
import connection from './en/connection.json';
import deletion from './en/deletion.json';
import first_minutes from './en/first_minutes.json';
import history from './en/history.json';
import home from './en/home.json';
import household from './en/household.json';
import network from './en/network.json';
import notifications from './en/notifications.json';
import payments from './en/payments.json';
import photos from './en/photos.json';
import requests from './en/requests.json';
import reviews from './en/reviews.json';
import settings from './en/settings.json';
import support from './en/support.json';
import technician from './en/technician.json';
import tracking from './en/tracking.json';
import { bundledLanguages } from './other-languages';

/** One namespace per feature. English is the reference that keys are checked against. */
const en = {
  accounts,
  alerts,
  categories,
  chat,
  common,
  community,
  connection,
  deletion,
  first_minutes,
  history,
  home,
  household,
  network,
  notifications,
  payments,
  photos,
  requests,
  reviews,
  settings,
  support,
  technician,
  tracking,
  validation,
};

export const translations = { ...bundledLanguages, en };
