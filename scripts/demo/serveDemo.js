// The real server on a database in memory. It never opens the company's own data, and sends no mail.
import { PGlite } from '@electric-sql/pglite';
import { connectPglite } from '../../backend/db/database.js';
import { serve } from '../../backend/serve.js';
import { readSettings } from '../../backend/settings.js';
import { emailOf, STAFF } from './Office.js';
import { tellStory } from './story.js';

// On the usual port, a browser would mix the demo's session up with the real one.
process.env.PORT ??= '3001';
const { host, port } = readSettings();
const server = await serve(connectPglite({ pglite: await PGlite.create() }), { host, port });

console.log('Trading for three months…');
await tellStory(server.runtime, Intl.DateTimeFormat().resolvedOptions().timeZone);
console.log(`
The demo is at http://${host}:${server.port}, and is forgotten when you stop it.
Sign in as ${emailOf('owner')}; the code appears here.
For one role's view: ${STAFF.map(emailOf).join(', ')}
`);
