import { createAudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { endSession, startSession } from '@/lib/session/session';
import { phone } from './support/phone';
import { candidate, scanReply, user } from './support/records';

jest.mock('expo-camera', () => require('./support/phone').camera);
jest.mock('expo-image-manipulator', () => require('./support/phone').imageManipulator);
jest.mock('expo-file-system', () => require('./support/phone').fileSystem);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const PATIENT = { timeout: 60_000 };
let answerScan;
let uploads;

// Node's FormData would turn the phone's File into text.
globalThis.FormData = class extends Map {
  append = this.set;
};

beforeEach(async () => {
  jest.clearAllMocks();
  Object.assign(phone, { permission: 'granted', canAskAgain: true, card: 1 });
  uploads = [];
  answerScan = () => ({ ok: true, json: async () => scanReply([candidate('a', 0.9)]) });
  globalThis.fetch = async (url, request) => {
    if (!url.endsWith('/scan')) throw new Error('Out of reach');
    uploads.push({ url, ...request });
    return answerScan();
  };
  await startSession({ token: 'token-1', user });
});
afterEach(() => act(() => endSession('left')));

async function openScan() {
  renderRouter('./app', { initialUrl: '/scan' });
  await screen.findByLabelText(/^Scanned cards/, {}, PATIENT);
}

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false }, PATIENT);
  await wait(500);
  await act(async () => fireEvent.press(button));
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const answerWith = (...candidates) => {
  answerScan = () => ({ ok: true, json: async () => scanReply(candidates) });
};
const sentPhoto = () =>
  phone.save.mock.calls
    .map(([saved]) => saved)
    .findLast(({ uri }) => uri === uploads.at(-1).body.get('photo').uri);

function expectNothingLeftBehind() {
  expect([...phone.files.keys()]).toEqual([]);
  expect(phone.images.size).toBe(0);
}

test('the shutter uploads the card alone, leaves nothing behind, buzzes and announces the price', async () => {
  phone.permission = 'undetermined';
  await openScan();
  await press('Scan card');
  expect(await screen.findByTestId('market-price', {}, PATIENT)).toHaveTextContent('$10.00');

  const { pictureSize } = screen.getByTestId('camera').props;
  expect(pictureSize).toBe(Platform.OS === 'ios' ? '1920x1080' : '2048x1536');
  expect(phone.takePicture.mock.calls).toEqual([[expect.objectContaining({ pictureRef: true })]]);
  const [{ url, headers }] = uploads;
  expect(url).toMatch(/^http.*\/api\/v1\/scan$/);
  expect(headers.authorization).toBe('Bearer token-1');
  const {
    format,
    cropped: { width, height },
  } = sentPhoto();
  expect(format).toBe('jpeg');
  // Margins and the place of a slab's label double the card's own area.
  const cardArea = 0.36 * 0.5 * parseInt(pictureSize) ** 2;
  expect((width * height) / cardArea).toBeCloseTo(2, 0);
  await wait(100);
  expectNothingLeftBehind();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/Card a.*\$10\.00 Near Mint/),
  );
});

test('hands-free gates on stills, one at a time, with the screen kept awake', async () => {
  await openScan();
  await screen.findByRole('button', { name: 'Scan card', disabled: false }, PATIENT);
  fireEvent.press(screen.getByRole('switch', { name: 'Hands-free' }));
  await wait(1000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(phone.takePicture.mock.calls.length).toBeGreaterThan(5);
  expect(uploads).toHaveLength(1);

  phone.card = 2;
  answerWith(candidate('b', 0.9, 25));
  await wait(500);
  expect(uploads).toHaveLength(2);
  expect(screen.getByTestId('tally')).toHaveTextContent('2 cards · $35.00');
  expect(screen.getByText('Find')).toBeOnTheScreen();
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');

  // The press lands while a still is being taken.
  await act(async () => {
    jest.advanceTimersByTime(80);
    fireEvent.press(screen.getByRole('button', { name: 'Scan card' }));
  });
  await wait(200);
  expect(screen.getByTestId('tally')).toHaveTextContent('3 cards · $60.00');
  expect(phone.overlaps).toBe(0);

  fireEvent.press(screen.getByRole('switch', { name: 'Hands-free' }));
  await wait(200);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expectNothingLeftBehind();
});

test('a HEIC from the library is sent as a JPEG, and doubt opens the bottom sheet', async () => {
  phone.files.set('file:///cache/IMG_1.HEIC', null);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/IMG_1.HEIC' }] });
  answerWith(candidate('a', 0.5), candidate('b', 0.4, 25));
  await openScan();
  await press('Choose photos');
  await press(/Card b/);
  expect(screen.getByTestId('market-price')).toHaveTextContent('$25.00');
  expect(sentPhoto()).toMatchObject({ from: 'file:///cache/IMG_1.HEIC', format: 'jpeg' });
  await wait(100);
  expectNothingLeftBehind();
});

test('torch and zoom reach the camera, which stops when the tab is left', async () => {
  await openScan();
  await press('Zoom 1×');
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  const { enableTorch, zoom } = screen.getByTestId('camera').props;
  expect(enableTorch).toBe(true);
  expect(zoom).toBeCloseTo(Platform.OS === 'ios' ? 0.085 : 0.1875);

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'More' })));
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a camera that was declined once can be asked for again', async () => {
  phone.permission = 'denied';
  await openScan();
  await press('Allow the camera');
  expect(await screen.findByTestId('camera', {}, PATIENT)).toBeOnTheScreen();
});

test("a camera that is denied for good links to the phone's settings", async () => {
  Object.assign(phone, { permission: 'denied', canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScan();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Search manually' })).toBeOnTheScreen();
});

test('a 401 empties the keychain and returns to sign-in', async () => {
  answerScan = () => ({
    ok: false,
    json: async () => ({ code: 'unauthenticated', message: 'Sign in.' }),
  });
  expect(await SecureStore.getItemAsync('session-token')).toBe('token-1');
  await openScan();
  await press('Scan card');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'), PATIENT);
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});
