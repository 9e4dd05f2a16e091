import {buildAccount} from './fixtures';
import {renderApp} from './renderApp';

export const ADMIN_ACCOUNT = {
  ...buildAccount(),
  membership: null,
  program: null,
  fellowship: null,
  permissions: ['administer_app'],
};

export const PROGRAM_REQUEST = {
  id: 'request',
  name: 'Summit',
  timeZone: 'America/Denver',
  directorName: 'Ruth Stein',
  directorEmail: 'ruth@example.org',
  createdAt: '2027-01-13T18:00:00.000Z',
  user: {displayName: 'Maya Raman', email: 'maya@example.org'},
};

/** Renders `path` of the website for the app team's admin. */
export function renderAdminPage(path, routes) {
  return renderApp({path, routes, account: ADMIN_ACCOUNT, services: {clientType: 'web'}});
}
