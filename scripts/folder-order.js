// A folder may import only those before it in its list. docs/architecture.md explains the order.
import { posix, relative, sep } from 'node:path';

const words = (text) => text.trim().split(/\s+/);

const ORDERS = {
  'apps/api/src': 'db platform services plugins routes backup cli',
  'apps/api/src/services': `audit catalog media prices search recognition import sync demo
    collection vendor scans grades community accounts console tickets`,
  'apps/console/src': 'lib ui features shell',
  'apps/console/src/features':
    'audit saved-replies held-files overview reports cards tickets users',
  'apps/mobile': 'lib components features app',
  'apps/mobile/features': `cards camera search prices support plans grading community wishlist
    collection scanned scan-result scan-page scanner trade vendor card-detail scan account more auth`,
  'packages/vision/src': `image index outline live match twins reading printing looks page slab grading`,
};

/** What the app shares with the server, and so must run on a phone. */
const PORTABLE = ['image', 'outline', 'live'].map((folder) => `packages/vision/src/${folder}`);
const SERVER_ONLY = /^(sharp|bun|node:)|^packages\/vision\/src\/(decode|index-writer|recognizer)/;

function laterThan(parent, folder) {
  const order = words(ORDERS[parent]);
  if (!order.includes(folder))
    throw new Error(`Give ${parent}/${folder} a place in scripts/folder-order.js`);
  const later = order.slice(order.indexOf(folder) + 1);
  return later.map((name) => `${parent}/${name}/`);
}

/** The folders that `file` may not import, at every level that has an order. */
function forbiddenFor(file) {
  return Object.keys(ORDERS).flatMap((parent) => {
    const [folder, ...inside] = file.slice(parent.length + 1).split('/');
    return file.startsWith(`${parent}/`) && inside.length > 0 ? laterThan(parent, folder) : [];
  });
}

const rule = {
  create(context) {
    const file = relative(context.cwd, context.filename).replaceAll(sep, '/');
    const forbidden = forbiddenFor(file);
    const portable = PORTABLE.some((folder) => file.startsWith(`${folder}/`));
    function check({ source }) {
      const name = source?.value;
      if (typeof name !== 'string') return;
      const target = name.startsWith('.')
        ? posix.join(file, '..', name)
        : name.replace('@/', 'apps/mobile/');
      const later = forbidden.find((folder) => `${target}/`.startsWith(folder));
      if (later)
        context.report({ node: source, message: `${later} comes later in the folder order.` });
      if (portable && SERVER_ONLY.test(target))
        context.report({ node: source, message: 'The app runs this folder too.' });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};

export const folders = { rules: { 'one-way': rule } };
