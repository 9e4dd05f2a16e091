const {expect, getAccount} = require('./fixtures');

/** Signs in to the API as the demo `user`, and returns `sendRequest(method, path, body)` for a test's setup. */
async function createApiSession(server, user) {
  const headers = {'Content-Type': 'application/json'};

  async function sendRequest(method, path, body) {
    const response = await fetch(`${server.url}${path}`, {method, headers, body: JSON.stringify(body)});
    const text = await response.text();
    expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
    return JSON.parse(text || 'null');
  }

  const {accessToken} = await sendRequest('POST', '/auth/login', getAccount(user));
  headers.Authorization = `Bearer ${accessToken}`;
  return sendRequest;
}

module.exports = {createApiSession};
