// Loaded into a server process with --import. While the file FULL_DISK_FLAG exists, no file can take another byte.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { writeSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (fs.existsSync(process.env.FULL_DISK_FLAG) && fs.fstatSync(descriptor).isFile()) {
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), {
      code: 'ENOSPC',
      syscall: 'write',
    });
  }
  return writeSync(descriptor, ...rest);
};
syncBuiltinESMExports();
