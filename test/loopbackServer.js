import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

// Expo's fetch needs its native module. Node's own lies outside Jest's sandbox.
const nodeFetch = runInThisContext('fetch');

/** A handler that answers with JSON, or with a string as it is. */
export const reply =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));

/** A handler that never answers. */
export const stall = () => {};

/**
 * Gives each test of a file a new HTTP server on loopback, and a `fetch` that reaches only it.
 * Set `handler(response, request)` to answer; `requests` holds what arrived.
 */
export const setUpLoopbackServer = () => {
  const loopback = {};
  const appFetch = globalThis.fetch;
  let server;

  beforeEach(async () => {
    server = createServer(async (incoming, response) => {
      const { method, url, headers } = incoming;
      const request = { method, url, headers, body: await text(incoming) };
      loopback.requests.push(request);
      loopback.handler(response, request);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${server.address().port}`;
    Object.assign(loopback, { url, requests: [], handler: reply('', 404) });

    globalThis.fetch = jest.fn(async (address, options) => {
      if (new URL(address).origin !== url) throw new Error(`${address} is not the test server.`);
      return nodeFetch(address, options);
    });
  });

  afterEach(async () => {
    globalThis.fetch = appFetch;
    server.close().closeAllConnections();
    await once(server, 'close');
  });

  return loopback;
};
