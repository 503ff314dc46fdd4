// npm runs this before it packs, and when it installs from a git URL, so that the package carries the web build.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';

// An install that leaves out the development libraries wants the API alone.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
if (isPacking || existsSync(join(ROOT, 'node_modules/expo'))) await import('./build.js');
