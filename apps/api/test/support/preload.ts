import { afterAll } from 'bun:test';
import { removeScratch } from './scratch';

// The test runner does not emit the process's exit event.
afterAll(removeScratch);
