import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createContentHost } from './content-host/create-content-host';
import { PUBLIC_DIRECTORY } from '../scripts/lib/content-paths';
import { runScript } from '../scripts/lib/run-script';

// Starts the local content host, then Metro on the dev entry. Arguments go to `expo start`.
runScript(async () => {
  // Port 0 selects a free port.
  const contentHost = createContentHost(PUBLIC_DIRECTORY).listen(
    Number(process.env.CONTENT_PORT ?? 0),
  );
  await once(contentHost, 'listening');
  const { port } = contentHost.address() as AddressInfo;
  console.log(`Content host: http://localhost:${port}`);

  const expoArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      // The app uses no Expo account or hosted service.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_CONTENT_PORT: String(port),
    },
  });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
});
