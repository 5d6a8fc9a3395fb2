import { Directory, File, Paths } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { pickPhoto } from '@/lib/photo';
import { endSession, startSession } from '@/lib/session/session';
import { candidate, user } from './support/records';

// The file system is the in-memory one that Expo ships for tests.
jest.mock('@/lib/photo', () => ({ ...jest.requireActual('@/lib/photo'), pickPhoto: jest.fn() }));

const PATIENT = { timeout: 60_000 };
const at = '2026-01-01T00:00:00.000Z';
let reachable;
let sent;

globalThis.FormData = class extends Map {
  append = this.set;
};

const reply = {
  id: 'm1',
  from: 'agent',
  text: 'See https://example.com/help.',
  at,
  attachments: [],
  clientId: null,
};

function ticketOf({ subject, body, clientId }) {
  return {
    ...{ id: 't1', userId: user.id, reference: '#1001', subject, body, clientId, createdAt: at },
    ...{ status: 'open', unread: false, lastMessage: { from: 'user', text: body, at } },
    ...{
      screenshotKey: null,
      screenshotUrl: null,
      messages: [reply],
      report: null,
      closedBy: null,
    },
    helped: null,
  };
}

function answer(path, { method, body }) {
  const { card, prices } = candidate('c1', 1);
  if (path === '/cards/c1') return { ...card, prices, variants: [] };
  if (!reachable || method !== 'POST') throw new Error('Out of reach');
  sent[path] = path === '/media' ? body.get('photo').textSync() : JSON.parse(body);
  if (path === '/tickets/guest') return { ok: true, reference: '#1001' };
  return path === '/media' ? { key: 'k1', url: '/k1' } : ticketOf(sent[path]);
}

beforeEach(async () => {
  sent = {};
  globalThis.fetch = async (url, request) => {
    const replied = answer(url.split('/api/v1')[1], request);
    return { ok: true, json: async () => replied };
  };
  pickPhoto.mockImplementation(async () => {
    const file = new File(Paths.cache, 'picked.jpg');
    file.write('the picture');
    return { uri: file.uri, file };
  });
  await startSession({ token: 'token-1', user });
});
afterEach(() => act(() => endSession('left')));

const stored = () => new Directory(Paths.document, 'support-pictures').list();

async function press(name) {
  const button = await screen.findByRole('button', { name }, PATIENT);
  await act(async () => fireEvent.press(button));
}

async function reportWithScreenshot() {
  renderRouter('./app', { initialUrl: '/support/new?cardId=c1' });
  await press('Add a screenshot');
  await screen.findByLabelText('Remove picture 1', {}, PATIENT);
  expect(stored()).toHaveLength(1);
}

test('a report waits with its picture, then goes out with the platform and frees the picture', async () => {
  reachable = false;
  await reportWithScreenshot();
  await press('Send');
  await screen.findByText(/^Saved on this device/, {}, PATIENT);
  reachable = true;
  await screen.findByText('#1001 · Open', {}, PATIENT);
  expect(screen.getByRole('link', { name: 'https://example.com/help' })).toBeTruthy();
  expect(sent).toMatchObject({
    '/media': 'the picture',
    '/tickets': {
      subject: 'Wrong price: Card c1',
      screenshotKey: 'k1',
      report: {
        price: { condition: 'NM', market: 10 },
        device: { platform: expect.stringContaining(Platform.OS) },
      },
    },
  });
  await waitFor(() => expect(stored()).toEqual([]), PATIENT);
});

test("signing out removes a draft's picture from the phone", async () => {
  await reportWithScreenshot();
  await waitFor(
    () => expect(screen.getByRole('button', { name: 'Picture 1' })).toBeEnabled(),
    PATIENT,
  );
  await press('Picture 1');
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await act(() => endSession('left'));
  expect(stored()).toEqual([]);
});

test('someone who is signed out writes from the sign-in screen', async () => {
  reachable = true;
  await act(() => endSession('left'));
  renderRouter('./app', { initialUrl: '/support/guest' });
  const fields = { email: 'out@example.com', subject: 'Locked out', body: 'No code comes.' };
  for (const [label, text] of [
    ['E-mail', fields.email],
    ['Subject', fields.subject],
    ['Message', fields.body],
  ])
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
  await press('Send');
  await screen.findByText(/^Your ticket is #1001/, {}, PATIENT);
  expect(sent['/tickets/guest']).toMatchObject(fields);
});
