import {accountRoutes} from '../features/account/routes';
import {activityRoutes} from '../features/activity/routes';
import {adminProgramRoutes} from '../features/adminPrograms/routes';
import {announcementRoutes} from '../features/announcements/routes';
import {attendingRoutes} from '../features/attendings/routes';
import {breakRoomRoutes} from '../features/breakRoom/routes';
import {caseFormRoutes} from '../features/caseForm/routes';
import {caseImportRoutes} from '../features/caseImport/routes';
import {caseRoutes} from '../features/cases/routes';
import {dashboardRoutes} from '../features/dashboard/routes';
import {emailAttendingRoutes} from '../features/emailAttending/routes';
import {feedbackRoutes} from '../features/feedback/routes';
import {joinRoutes} from '../features/join/routes';
import {moreRoutes} from '../features/more/routes';
import {notificationRoutes} from '../features/notifications/routes';
import {oversightRoutes} from '../features/oversight/routes';
import {privacyRoutes} from '../features/privacy/routes';
import {programRoutes} from '../features/program/routes';
import {recentsRoutes} from '../features/recents/routes';
import {signedLogRoutes} from '../features/signedLogs/routes';
import {signInRoutes} from '../features/signIn/routes';
import {statsRoutes} from '../features/stats/routes';
import {syncStatusRoutes} from '../features/syncStatus/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path The URL below /app/, on the website and in deep links.
 * @property {string} title The title of the browser tab.
 * @property {() => import('react').ComponentType} getComponent It requires the screen, which keeps it out of startup.
 * @property {'signedOut' | 'signedIn' | 'public' | import('../api/types').Schemas['Permission']} access
 * @property {boolean} [isWebsiteOnly]
 * @property {boolean} [isModal] On the phone, the screen slides up from the bottom.
 * @property {string[]} [nextScreenNames] The screens to preload while this one is shown. They get no params.
 * @property {object} [options] Further options of the stack screen.
 */

/** @type {Route[]} */
const ROUTES = [
  // The first route that a signed-out user can open is their initial screen.
  ...signInRoutes,
  ...caseFormRoutes,
  ...caseRoutes,
  ...activityRoutes,
  ...dashboardRoutes,
  ...recentsRoutes,
  ...statsRoutes,
  ...moreRoutes,
  ...syncStatusRoutes,
  ...accountRoutes,
  ...joinRoutes,
  ...adminProgramRoutes,
  ...programRoutes,
  ...feedbackRoutes,
  ...emailAttendingRoutes,
  ...attendingRoutes,
  ...oversightRoutes,
  ...signedLogRoutes,
  ...notificationRoutes,
  ...announcementRoutes,
  ...privacyRoutes,
  ...breakRoomRoutes,
  ...caseImportRoutes,
];

/** Returns the routes that `account` can open. `account` is undefined when nobody is signed in. */
export function listRoutes(account, clientType) {
  const grants = account ? ['public', 'signedIn', ...account.permissions] : ['public', 'signedOut'];
  const routes = ROUTES.filter(
    (route) => grants.includes(route.access) && (clientType === 'web' || !route.isWebsiteOnly),
  );
  const canOpen = (name) => routes.some((route) => route.name === name);
  return routes.map((route) => ({...route, nextScreenNames: route.nextScreenNames?.filter(canOpen)}));
}
