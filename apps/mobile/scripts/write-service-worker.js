const { readFileSync } = require('node:fs');
const { generateSW } = require('workbox-build');

const isSentry = ({ url }) =>
  /\/web\/(?!entry-)/.test(url) &&
  readFileSync(`dist/${url}`, 'utf8').includes('sentry.javascript');

// Keeps the app itself on the device. Its data has a cache of its own, so the API passes by.
void generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,wav,webmanifest}'],
  // Expo puts the fonts under assets/**/node_modules, which Workbox leaves out by default.
  globIgnores: [],
  manifestTransforms: [(entries) => ({ manifest: entries.filter((entry) => !isSentry(entry)) })],
  maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  navigateFallbackDenylist: [/^\/(api|console)\b/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
