// Starts one Metro server for the development build and one for the browser preview.
const { spawn } = require('node:child_process');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const BASE_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function spawnExpo(args, options) {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], options);
}

/** Prints a QR code and listens on the local network, where a device can reach it. */
function startInteractiveServer(args) {
  return spawnExpo(args, { env: BASE_ENVIRONMENT, stdio: 'inherit' });
}

function startLoopbackServer(args) {
  const server = spawnExpo([...args, '--localhost'], {
    env: { ...BASE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.stdout.pipe(process.stdout);
  return server;
}

const startDeviceServer = process.stdout.isTTY ? startInteractiveServer : startLoopbackServer;
const servers = [
  startDeviceServer(['dev/device', '--dev-client', '--port', '8081']),
  startLoopbackServer(['dev/preview', '--port', '8082']),
];

function stopServers() {
  servers.forEach((server) => server.kill());
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);

console.log('Browser preview: http://localhost:8082');
