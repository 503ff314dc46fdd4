import { ensureInstalled } from './lib/install.js';
import { ensureWebBuild } from './lib/webBuild.js';

await ensureInstalled();
await ensureWebBuild();
