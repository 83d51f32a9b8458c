import categories from '@repair/contract/translations/es/categories.json';
import validation from '@repair/contract/translations/es/validation.json';

import accounts from './accounts.json';
import alerts from './alerts.json';
import chat from './chat.json';
import common from './common.json';
import community from './community.json';
import connection from './connection.json';
import deletion from './deletion.json';
import first_minutes from './first_minutes.json';
import history from './history.json';
import home from './home.json';
import household from './household.json';
import network from './network.json';
import notifications from './notifications.json';
import payments from './payments.json';
import photos from './photos.json';
import requests from './requests.json';
import reviews from './reviews.json';
import settings from './settings.json';
import support from './support.json';
import technician from './technician.json';
import tracking from './tracking.json';

export const es = {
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

