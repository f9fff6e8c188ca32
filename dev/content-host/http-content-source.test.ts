import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

import { createHttpContentSource } from '@/services/content/http-content-source';
import { closeServer, listenOnLoopback } from '@test/loopback-server';

const OVERSIZED_JSON = JSON.stringify('a'.repeat(2_000_000));

let server: Server;
let hostUrl: string;

beforeEach(async () => {
  server = createServer();
  hostUrl = await listenOnLoopback(server);
});

afterEach(() => closeServer(server));

function setResponder(respond: (response: ServerResponse) => void) {
  server.on('request', (_request, response) => respond(response));
}

function fetchFeed(timeoutMs?: number) {
  return createHttpContentSource(hostUrl, timeoutMs).fetchJson('officeholders.json');
}

describe('createHttpContentSource', () => {
  it('returns the parsed JSON', async () => {
    setResponder((response) => response.end('[{"role":"senator"}]'));

    await expect(fetchFeed()).resolves.toEqual([{ role: 'senator' }]);
  });

  it.each(['/civics', '/civics/'])('requests the file below the subpath %s', async (subpath) => {
    setResponder((response) => response.end(JSON.stringify(response.req.url)));

    const requestedPath = await createHttpContentSource(hostUrl + subpath).fetchJson(
      'questions/2025.json',
    );

    expect(requestedPath).toBe('/civics/questions/2025.json');
  });

  it('decodes a character that a slow server splits between two chunks', async () => {
    const body = Buffer.from('"Luján"');
    setResponder((response) => {
      response.write(body.subarray(0, 5));
      setTimeout(() => response.end(body.subarray(5)), 20);
    });

    await expect(fetchFeed()).resolves.toBe('Luján');
  });

  it('accepts a byte order mark', async () => {
    setResponder((response) => response.end('\uFEFF[]'));

    await expect(fetchFeed()).resolves.toEqual([]);
  });

  it.each([404, 500])('rejects status %i even when the body is JSON', async (status) => {
    setResponder((response) => response.writeHead(status).end('[]'));

    await expect(fetchFeed()).rejects.toThrow(`HTTP status ${status}`);
  });

  it('rejects an HTML page', async () => {
    setResponder((response) => response.end('<!doctype html><title>Sign in to Wi-Fi</title>'));

    await expect(fetchFeed()).rejects.toThrow('SyntaxError');
  });

  it('rejects when the connection drops before the response', async () => {
    setResponder((response) => response.destroy());

    await expect(fetchFeed()).rejects.toThrow(`GET ${hostUrl}/officeholders.json failed`);
  });

  it('rejects when the connection drops during the body', async () => {
    setResponder((response) => response.write('[]', () => response.destroy()));

    await expect(fetchFeed()).rejects.toThrow(`GET ${hostUrl}/officeholders.json failed`);
  });

  it('times out when the server never responds', async () => {
    await expect(fetchFeed(50)).rejects.toThrow('timeout after 50 ms');
  });

  it('times out when the body never ends', async () => {
    setResponder((response) => response.write('['));

    await expect(fetchFeed(200)).rejects.toThrow('timeout after 200 ms');
  });

  it('rejects a declared size above 2 MB without waiting for the body', async () => {
    setResponder((response) =>
      response.writeHead(200, { 'Content-Length': 2_000_001 }).flushHeaders(),
    );

    await expect(fetchFeed()).rejects.toThrow('the body exceeds 2000000 bytes');
  });

  it('rejects a chunked body above 2 MB without waiting for its end', async () => {
    setResponder((response) => response.write(OVERSIZED_JSON));

    await expect(fetchFeed()).rejects.toThrow('the body exceeds 2000000 bytes');
  });

  it('rejects a compressed body that expands above 2 MB', async () => {
    setResponder((response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(OVERSIZED_JSON)),
    );

    await expect(fetchFeed()).rejects.toThrow('the body exceeds 2000000 bytes');
  });

  it('closes the connection of a rejected response', async () => {
    let connectionClosed: Promise<unknown> | undefined;
    setResponder((response) => {
      connectionClosed = once(response, 'close');
      response.writeHead(500).write('An error page that never ends');
    });

    await Promise.allSettled([fetchFeed()]);

    await expect(connectionClosed).resolves.toEqual([]);
  });
});
