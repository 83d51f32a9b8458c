import categories from '@repair/contract/translations/es/categories.json';
import validation from '@repair/contract/translations/es/validation.json';

import accounts from './es/accounts.json';
import alerts from './es/alerts.json';
import chat from './es/chat.json';
import common from './es/common.json';
import community from './es/community.json';
import connection from './es/connection.json';
import deletion from './es/deletion.json';
import first_minutes from './es/first_minutes.json';
import history from './es/history.json';
import home from './es/home.json';
import household from './es/household.json';
import network from './es/network.json';
import notifications from './es/notifications.json';
import payments from './es/payments.json';
import photos from './es/photos.json';
import requests from './es/requests.json';
import reviews from './es/reviews.json';
import settings from './es/settings.json';
import support from './es/support.json';
import technician from './es/technician.json';
import tracking from './es/tracking.json';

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
