import {FAKE_PASSWORD} from '../dev/standIns/fakeServer';
import {buildAccount} from './fixtures';

export function listRequestBodies(server, route) {
  return server.listRequests(route).map((request) => request.body);
}

/** Makes `route` of the stand-in `server` issue tokens for the user `email`. */
export function setSignInRoute(server, route, email = buildAccount().user.email) {
  const body = JSON.stringify({email, password: FAKE_PASSWORD});
  server.setRoute(route, () => server.fetch(new Request('https://plana.test/auth/login', {method: 'POST', body})));
}

/** Returns a route handler after which GET /me returns `account`. */
export function buildAccountChangeHandler(account) {
  return ({route, user}) => {
    user.account = account;
    return {'PATCH /me': account.user, 'POST /join': account.membership}[route];
  };
}
