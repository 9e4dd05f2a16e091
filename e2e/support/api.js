const {getAccount} = require('./fixtures');

/** Signs in to the API as the demo `user`, and returns `sendRequest(method, path, body)` for a test's setup. */
async function createApiSession(server, user) {
  const {accessToken} = await server.sendRequest(null, 'POST', '/auth/login', getAccount(user));
  return (method, path, body) => server.sendRequest(accessToken, method, path, body);
}

/** Returns the demo `user` from the member list at `listPath`. */
async function findMember(sendRequest, listPath, user) {
  const {items} = await sendRequest('GET', listPath);
  return items.find(({email}) => email === getAccount(user).email);
}

module.exports = {createApiSession, findMember};
