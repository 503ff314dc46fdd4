// Serves the local network, and starts Metro for Expo Go.
import { networkInterfaces } from 'node:os';
import './build.js';
import { runExpo } from './lib/run.js';

const METRO_PORT = '8081';

// Imported late, because they may only just have been installed.
const { default: qrcode } = await import('qrcode-terminal');
const { readSettings } = await import('../backend/settings.js');

const addresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address);
const { host, port } = readSettings();
// Virtual adapters often come first, and a home or office router usually hands out 192.168 addresses.
const address =
  addresses.find((own) => own === host) ??
  addresses.find((own) => own.startsWith('192.168.')) ??
  addresses[0];
if (!address) {
  console.error(
    'This computer is on no network that a phone could reach. Join the phone’s Wi-Fi and try again.',
  );
  process.exit(1);
}

if (host !== address) process.env.HOST = '0.0.0.0';
await import('../backend/server.js');

const apiUrl = `http://${address}:${port}`;
for (const [where, url] of Object.entries({
  'a phone’s browser': apiUrl,
  'Expo Go': `exp://${address}:${METRO_PORT}`,
})) {
  console.log(`\nIn ${where}: ${url}`);
  qrcode.generate(url, { small: true });
}
await runExpo(['start', '--go', '--port', METRO_PORT], {
  API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
});
