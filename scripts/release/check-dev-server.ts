import { retry } from 'es-toolkit';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { z } from 'zod';

import { createQuestionBankSchema } from '@/domain/questions/question-bank';

import { PLATFORMS, type Platform } from './export-bundles';
import { runScript } from '../lib/run-script';

const LOOPBACK_ADDRESS = '127.0.0.1';
const STARTUP_RETRY_COUNT = 120;
const STARTUP_RETRY_DELAY_MS = 1000;
const REQUEST_TIMEOUT_MS = 300_000;

const manifestSchema = z.object({ launchAsset: z.object({ url: z.url() }) });

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function startDevServer(metroPort: number, contentPort: number): ChildProcess {
  return spawn('npm', ['run', 'dev', '--', '--port', String(metroPort)], {
    env: { ...process.env, CONTENT_PORT: String(contentPort) },
    stdio: ['ignore', 'inherit', 'inherit'],
    // A separate process group lets one signal reach npm, the content host and Metro.
    detached: true,
  });
}

function isRunning(devServer: ChildProcess): boolean {
  return devServer.exitCode === null && devServer.signalCode === null;
}

function stopDevServer(devServer: ChildProcess): void {
  if (devServer.pid !== undefined && isRunning(devServer)) {
    process.kill(-devServer.pid);
  }
}

async function fetchText(port: number, urlPath: string, headers?: HeadersInit): Promise<string> {
  const url = `http://${LOOPBACK_ADDRESS}:${port}${urlPath}`;
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}: ${body}`);
  }
  return body;
}

/** Retries while `devServer` is starting. */
function waitForText(devServer: ChildProcess, port: number, urlPath: string): Promise<string> {
  return retry(() => fetchText(port, urlPath), {
    retries: STARTUP_RETRY_COUNT,
    delay: STARTUP_RETRY_DELAY_MS,
    shouldRetry: () => isRunning(devServer),
  });
}

/** Requests the manifest and then its bundle, as the dev client does. */
async function checkPlatform(metroPort: number, platform: Platform): Promise<void> {
  const headers = { accept: 'application/expo+json', 'expo-platform': platform };
  const manifest = manifestSchema.parse(JSON.parse(await fetchText(metroPort, '/', headers)));
  const { pathname, search } = new URL(manifest.launchAsset.url);
  await fetchText(metroPort, pathname + search);
  console.log(`PASS ${platform} manifest and bundle`);
}

runScript(async () => {
  const [metroPort, contentPort] = await Promise.all([findFreePort(), findFreePort()]);
  const devServer = startDevServer(metroPort, contentPort);
  process.once('SIGINT', () => stopDevServer(devServer));
  process.once('SIGTERM', () => stopDevServer(devServer));
  try {
    const bankText = await waitForText(devServer, contentPort, '/questions/2025.json');
    createQuestionBankSchema('2025').parse(JSON.parse(bankText));
    console.log('PASS content host');

    await waitForText(devServer, metroPort, '/status');
    for (const platform of PLATFORMS) {
      await checkPlatform(metroPort, platform);
    }
  } finally {
    stopDevServer(devServer);
  }
});
