import { z } from 'zod';
import { text } from './fields.js';

// Where a company's own Wi-Fi lives. Anything else is taken to be HTTPS unless it says otherwise.
const ON_LOCAL_NETWORK =
  /^((10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3}|localhost|[\w.-]+\.local)([:/]|$)/i;

const withScheme = (address) =>
  address.includes('://') ? address : `${ON_LOCAL_NETWORK.test(address) ? 'http' : 'https'}://${address}`;

/** Takes an address as people type or paste it, and gives the server's origin. */
export const serverAddressSchema = z.object({
  serverUrl: text(2000)
    .transform(withScheme)
    .pipe(
      z.url({
        protocol: /^https?$/,
        hostname: /^[^%]+$/,
        error: 'Enter an address such as stock.example.com',
      }),
    )
    .transform((address) => new URL(address).origin),
});
