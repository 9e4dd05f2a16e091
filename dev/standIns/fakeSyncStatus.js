const versionsByContent = new Map();

function getVersion(content) {
  const text = JSON.stringify(content);
  if (!versionsByContent.has(text)) {
    versionsByContent.set(text, `version-${versionsByContent.size}`);
  }
  return versionsByContent.get(text);
}

/** Builds the response to `request` for GET /sync/status from the stand-in server's other `routes`. */
export async function buildFakeSyncStatus(routes, request) {
  const readRoute = (route) => routes[route]?.({...request, route, query: {}});
  const [account, catalog] = await Promise.all(['GET /me', 'GET /catalog'].map(readRoute));
  const errorResponse = [account, catalog].find((result) => result instanceof Response);
  if (errorResponse) {
    return errorResponse;
  }
  const [accountVersion, catalogVersion] = [account, catalog].map(getVersion);
  // A test can make one of these routes fail or never answer, which must not affect the status.
  const readWithoutWaiting = async (route) => Promise.race([readRoute(route), null]);
  const getRoutesVersion = async (...names) => getVersion(await Promise.allSettled(names.map(readWithoutWaiting)));
  return {
    account: accountVersion === request.query.accountVersion ? null : account,
    accountVersion,
    catalog: catalogVersion === request.query.catalogVersion ? null : catalog,
    catalogVersion,
    log: account.permissions.includes('sync_own_log') ? request.user.syncStore.getLogPosition() : null,
    preferencesVersion: await getRoutesVersion('GET /notification-preferences'),
    unreadVersion: await getRoutesVersion(
      'GET /notifications/unread-count',
      'GET /announcements/unread',
      'GET /feedback/inbox',
    ),
    isDeliveryDue: false,
    serverTime: new Date().toISOString(),
  };
}
