// Loaded into each thread of a server. After every real fsync of a log file, notes the marks that the file held.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const SEGMENT_BYTES = 16 << 20;
const { fsyncSync } = fs;
const segment = Buffer.alloc(SEGMENT_BYTES);

fs.fsyncSync = (file) => {
  fsyncSync(file);
  if (fs.fstatSync(file).size !== SEGMENT_BYTES) return;
  fs.readSync(file, segment, 0, SEGMENT_BYTES, 0);
  const marks = segment.toString('latin1').match(/mark-\d+-end/g) ?? [];
  fs.appendFileSync(process.env.SYNC_RECORD!, `${marks.join(' ')}\n`);
};
syncBuiltinESMExports();
