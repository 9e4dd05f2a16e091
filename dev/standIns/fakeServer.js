import {buildFakeSyncStatus} from './fakeSyncStatus';
import {createFakeSyncStore} from './fakeSyncStore';

export const FAKE_PASSWORD = 'correct password';

/** Returns an error response for a route handler. */
export function buildErrorResponse(status, {code = 'refused', message = 'Refused.', field} = {}) {
  return Response.json({code, message, field}, {status});
}

/** A stand-in for the API's sign-in and sync routes. `setRoute` adds or replaces a route. */
export function createFakeServer(catalog) {
  const users = [];
  const usersByToken = new Map();
  let tokenCount = 0;

  function issueTokens(user) {
    tokenCount += 1;
    const tokens = {accessToken: `access-${tokenCount}`, refreshToken: `refresh-${tokenCount}`};
    usersByToken.set(`Bearer ${tokens.accessToken}`, user).set(`Bearer ${tokens.refreshToken}`, user);
    return {...tokens, userId: user.account.user.id};
  }

  function logIn({body}) {
    const user = users.find(({account}) => account.user.email === body.email && body.password === FAKE_PASSWORD);
    return user
      ? issueTokens(user)
      : buildErrorResponse(401, {code: 'invalid_credentials', message: 'Wrong email or password'});
  }

  const requireUser = (handler) => (request) =>
    request.user ? handler(request) : buildErrorResponse(401, {code: 'session_expired'});

  const routes = {
    'POST /auth/login': logIn,
    'POST /auth/refresh': requireUser(({user}) => issueTokens(user)),
    'POST /auth/logout': () => undefined,
    'GET /me': requireUser(({user}) => user.account),
    'GET /catalog': requireUser(() => server.catalog),
    'POST /sync/push': requireUser(({user, body}) => user.syncStore.pushRecords(body)),
    'GET /sync/pull': requireUser(({user, query}) => user.syncStore.pullRecords(query)),
    'GET /sync/status': requireUser((request) => buildFakeSyncStatus(routes, request)),
    'GET /notification-preferences': () => ({enabledTypes: [], isOfferDue: false, reminders: []}),
    'GET /notifications/unread-count': () => ({unreadCount: 0}),
  };

  const server = {
    catalog,
    /** Every request so far, as `{route, query, body}`. */
    requests: [],

    listRequests: (route) => server.requests.filter((request) => request.route === route),

    /** Returns `{account, syncStore}`, both of which a test may change. */
    addUser(account) {
      users.push({account, syncStore: createFakeSyncStore(account)});
      return users.at(-1);
    },

    /**
     * `route` is a method and a concrete path, such as 'GET /me'. `handler({query, body}, previousHandler)` returns
     * a JSON value, a Response, or undefined for 204. It throws to simulate a lost connection.
     * Returns a function that restores the previous handler.
     */
    setRoute(route, handler) {
      const previousHandler = routes[route];
      routes[route] = (request) => handler(request, previousHandler);
      return () => Object.assign(routes, {[route]: previousHandler});
    },

    /** `tokenType` is 'access' or 'refresh'. */
    expireTokens(tokenType) {
      [...usersByToken.keys()]
        .filter((token) => token.includes(tokenType))
        .forEach((token) => usersByToken.delete(token));
    },

    async fetch(fetchRequest) {
      const url = new URL(fetchRequest.url);
      const route = `${fetchRequest.method} ${url.pathname}`;
      const request = {
        route,
        query: Object.fromEntries(url.searchParams),
        body: JSON.parse((await fetchRequest.text()) || 'null'),
      };
      server.requests.push(request);
      const handler = routes[route] ?? (() => buildErrorResponse(404, {message: `No handler for ${route}`}));
      const result = await handler({...request, user: usersByToken.get(fetchRequest.headers.get('Authorization'))});
      if (result === undefined) {
        return new Response(null, {status: 204});
      }
      return result instanceof Response ? result : Response.json(result);
    },
  };
  return server;
}
