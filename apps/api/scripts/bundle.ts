import { rmSync } from 'node:fs';
import { dependencies } from '../../../package.json';

// The installed package cannot see the workspaces, so they are bundled. Libraries that bring
// native code or data files stay outside, as the root package's dependencies.
rmSync('dist', { recursive: true, force: true });
await Bun.build({
  entrypoints: [
    'src/cli/main.ts',
    'src/services/recognition/scan-worker.ts',
    'src/services/recognition/index-worker.ts',
    'src/services/sync/sample-worker.ts',
  ],
  outdir: 'dist',
  target: 'bun',
  splitting: true,
  naming: { entry: '[name].js', chunk: '[name]-[hash].js' },
  external: Object.keys(dependencies),
});
