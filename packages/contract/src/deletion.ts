import { defineRoutes } from './route';

export const ERASED_WITHIN_DAYS = 30;

export const deletionRoutes = defineRoutes({
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Close the account now, and erase its data within 30 days',
    access: 'signed_in',
  },
});
