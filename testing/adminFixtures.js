import {buildAccount} from './fixtures';
import {renderApp} from './renderApp';

export const ADMIN_ACCOUNT = {
  ...buildAccount(),
  membership: null,
  program: null,
  fellowship: null,
  permissions: ['administer_app'],
};

/** Renders `path` of the website for the app team's admin. */
export function renderAdminPage(path, routes) {
  return renderApp({path, routes, account: ADMIN_ACCOUNT, services: {clientType: 'web'}});
}
