// The fault suite at full length. `npm test` runs it with fewer kills.
import { runNode } from './lib/run.js';

const { KILLS = '100' } = process.env;
process.exitCode = (await runNode(['scripts/test.js', 'faults'], { env: { KILLS } })) ? 0 : 1;
