// `npm run dev`: the server with the demo fleet, the browser preview, and Expo for the phone.
import { existsSync } from 'node:fs';
import { lanNetwork } from 'lan-network';
import { DEMO_PASSWORD, DEMO_USERS } from '../server/dev/demo/logins';
import { resolvePorts, type Ports } from './ports';
import { createProcessGroup, type ProcessGroup } from './processGroup';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules/tsx')) {
    throw new Error('The server\'s packages are missing. Run "npm ci --prefix server" first.');
  }
  const ports = await resolvePorts();
  const lanAddress =
    process.env.LAN_ADDRESS || (await lanNetwork({ noProbe: true, noDhcp: true })).address;

  // In sequence, so that a database error is the only output and the QR code comes last.
  const processGroup = createProcessGroup();
  await startApi(processGroup, ports, lanAddress);
  await startPreview(processGroup, ports);
  await startPhoneBundler(processGroup, ports, lanAddress);
  printAddresses(ports, lanAddress);
}

function startApi({ startServer }: ProcessGroup, ports: Ports, lanAddress: string): Promise<void> {
  return startServer({
    cwd: 'server',
    nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
    environment: {
      HOST: '0.0.0.0',
      PORT: String(ports.api),
      PUBLIC_URL: `http://${lanAddress}:${ports.api}`,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
    readinessUrl: `http://127.0.0.1:${ports.api}/health`,
  });
}

function startPreview({ startServer }: ProcessGroup, ports: Ports): Promise<void> {
  return startServer({
    nodeArguments: [EXPO_CLI_PATH, 'start', 'dev/preview', '--port', String(ports.preview)],
    environment: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(ports.api) },
    // Piped output turns off this Expo's terminal interface, which the phone's Expo uses.
    stdio: ['ignore', 'pipe', 'inherit'],
    readinessUrl: `http://127.0.0.1:${ports.preview}/status`,
  });
}

function startPhoneBundler(
  { startServer }: ProcessGroup,
  ports: Ports,
  lanAddress: string,
): Promise<void> {
  return startServer({
    nodeArguments: [EXPO_CLI_PATH, 'start', '--port', String(ports.metro)],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${ports.api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    stdio: 'inherit',
    readinessUrl: `http://127.0.0.1:${ports.metro}/status`,
  });
}

function printAddresses(ports: Ports, lanAddress: string): void {
  console.log(`
Daytank is running. Press Ctrl-C to stop.

  Preview   http://localhost:${ports.preview}
  Phone     http://${lanAddress}:${ports.metro} (open it in a development build)
  API       http://localhost:${ports.api} (from the phone: http://${lanAddress}:${ports.api})
  Emails    http://localhost:${ports.api}/dev/emails

  Owner     ${DEMO_USERS.owner.email}
  Operator  ${DEMO_USERS.member.email}
  Viewer    ${DEMO_USERS.viewer.email}
  Password  ${DEMO_PASSWORD}
`);
}

startDevelopment().catch((error: Error) => {
  // After an abort, the process that failed has already printed its own message.
  if (error.name === 'AbortError') return;
  console.error(error.message);
  process.exitCode = 1;
});
