import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { closeServer, listenOnLoopback } from '@test/loopback-server';

import { createContentHost } from './create-content-host';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'content-host-'));
const publicDirectory = path.join(rootDirectory, 'public');
const server = createContentHost(publicDirectory);
let hostUrl: string;

beforeAll(async () => {
  mkdirSync(publicDirectory);
  writeFileSync(path.join(publicDirectory, 'officeholders.json'), '[{"role":"senator"}]');
  writeFileSync(path.join(publicDirectory, 'clip.mp4'), '0123456789');
  writeFileSync(path.join(rootDirectory, 'unpublished.txt'), 'unpublished');
  hostUrl = await listenOnLoopback(server);
});

afterAll(async () => {
  await closeServer(server);
  rmSync(rootDirectory, { recursive: true });
});

describe('createContentHost', () => {
  it('serves a file of the public directory', async () => {
    const response = await fetch(`${hostUrl}/officeholders.json`);

    expect(await response.text()).toBe('[{"role":"senator"}]');
  });

  it('names the media type of a clip', async () => {
    const response = await fetch(`${hostUrl}/clip.mp4`);

    expect(response.headers.get('Content-Type')).toBe('video/mp4');
  });

  it('answers a range request with that range', async () => {
    const response = await fetch(`${hostUrl}/clip.mp4`, { headers: { Range: 'bytes=2-4' } });

    expect([response.status, await response.text()]).toEqual([206, '234']);
  });

  it('allows requests from any origin', async () => {
    const response = await fetch(`${hostUrl}/officeholders.json`);

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it('answers 404 for a missing file', async () => {
    const response = await fetch(`${hostUrl}/missing.mp4`);

    expect(response.status).toBe(404);
  });

  it('serves no file outside the public directory', async () => {
    const response = await fetch(`${hostUrl}/..%2Funpublished.txt`);

    expect(response.status).toBe(404);
  });
});
