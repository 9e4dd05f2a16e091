import {caseFormRoutes} from '../features/caseForm/routes';
import {caseRoutes} from '../features/cases/routes';
import {moreRoutes} from '../features/more/routes';
import {signInRoutes} from '../features/signIn/routes';
import {syncStatusRoutes} from '../features/syncStatus/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path The URL below /app/, on the website and in deep links.
 * @property {string} title The title of the browser tab.
 * @property {import('react').ComponentType} component
 * @property {'signedOut' | 'signedIn' | 'public' | import('../api/types').Schemas['Permission']} access
 */

/** @type {Route[]} */
const ROUTES = [
  // The first route that a signed-out user can open is their initial screen.
  ...signInRoutes,
  ...caseFormRoutes,
  ...caseRoutes,
  ...moreRoutes,
  ...syncStatusRoutes,
];

/** Returns the routes that `account` can open. `account` is undefined when nobody is signed in. */
export function listRoutes(account) {
  const grants = account ? ['public', 'signedIn', ...account.permissions] : ['public', 'signedOut'];
  return ROUTES.filter((route) => grants.includes(route.access));
}
