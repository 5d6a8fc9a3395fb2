import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SCRATCH = mkdtempSync(join(tmpdir(), 'tcscan-test-'));
export const removeScratch = () => rmSync(SCRATCH, { recursive: true, force: true });
process.on('exit', removeScratch);

/** A new empty folder, removed when the run ends. */
export const scratchDir = () => mkdtempSync(join(SCRATCH, 'dir-'));
