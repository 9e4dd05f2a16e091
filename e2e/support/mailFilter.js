const {once} = require('node:events');
const http = require('node:http');
const {test: mailTest} = require('./mail');

const test = mailTest.extend({
  /** `rewriteLink(url)` returns a URL on another origin that redirects to `url`, as a hospital's mail filter does. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  rewriteLink: async ({}, provide) => {
    const server = http.createServer((request, response) => {
      response.writeHead(302, {Location: decodeURIComponent(request.url.slice(1))}).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await provide((url) => `http://127.0.0.1:${server.address().port}/${encodeURIComponent(url)}`);
    server.close();
    server.closeAllConnections();
  },
});

module.exports = {test};
