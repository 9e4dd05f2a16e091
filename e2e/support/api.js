const {getAccount} = require('./fixtures');

/** Signs in to the API as the demo `user`, and returns `sendRequest(method, path, body)` for a test's setup. */
async function createApiSession(server, user) {
  const {accessToken} = await server.sendRequest(null, 'POST', '/auth/login', getAccount(user));
  return (method, path, body) => server.sendRequest(accessToken, method, path, body);
}

module.exports = {createApiSession};
