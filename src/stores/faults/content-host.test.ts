import { createServer, type Server, type ServerResponse } from 'node:http';

import { createHttpContentSource } from '@/services/content/http-content-source';
import { closeServer, listenOnLoopback } from '@test/loopback-server';
import { createStoreServices } from '@test/store-services';

import { BUNDLED_BANKS } from '../content/bundled-content';
import { loadContentStore } from '../content/content-store';

const REQUEST_TIMEOUT_MS = 200;
const CACHED_BANK = BUNDLED_BANKS['2025'].map((question) => ({ ...question, topic: 'Cached' }));
const STORED_VALUES = {
  'content/questions/2025.json': JSON.stringify({
    appVersion: '1.0.0',
    fetchedAt: 0,
    items: CACHED_BANK,
  }),
};

let server: Server;

afterEach(() => closeServer(server));

async function refreshFromHost(respond: (response: ServerResponse) => void) {
  server = createServer((_request, response) => respond(response));
  const contentSource = createHttpContentSource(await listenOnLoopback(server), REQUEST_TIMEOUT_MS);
  const services = { ...createStoreServices(STORED_VALUES), contentSource };
  const store = await loadContentStore(services);
  await store.getState().refreshContent();
  return { bank: store.getState().banks['2025'], storedValues: services.storage.readValues() };
}

it.each<[string, (response: ServerResponse) => void]>([
  ['a timeout', (response) => response.write('[')],
  ['HTTP 404', (response) => response.writeHead(404).end()],
  ['HTTP 503', (response) => response.writeHead(503).end()],
  ['HTML from a captive portal', (response) => response.end('<html>Sign in</html>')],
  [
    'a body over 2 MB',
    (response) => response.end(JSON.stringify(BUNDLED_BANKS['2025']).padEnd(2_000_001)),
  ],
])('keeps the cached copy after %s', async (_name, respond) => {
  expect(await refreshFromHost(respond)).toEqual({
    bank: CACHED_BANK,
    storedValues: STORED_VALUES,
  });
});
