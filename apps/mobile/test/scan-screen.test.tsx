import * as Haptics from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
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

const PATIENT = { timeout: 60_000 };
let answerScan;
let uploads;

// Node's FormData would turn the phone's File into text.
globalThis.FormData = class extends Map {
  append = this.set;
};

beforeEach(async () => {
  jest.clearAllMocks();
  phone.permission = 'granted';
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
  await act(async () => fireEvent.press(button));
}

test('the shutter scales the photo once, uploads a JPEG file, buzzes and announces the price', async () => {
  phone.permission = 'undetermined';
  await openScan();
  await press('Scan card');
  expect(await screen.findByTestId('market-price', {}, PATIENT)).toHaveTextContent('$10.00');

  expect(phone.resize.mock.calls).toEqual([['file:///camera.jpg', { width: 960, height: 1280 }]]);
  expect(phone.save).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(phone.files.has('file:///camera.jpg')).toBe(false);
  const [{ url, headers, body }] = uploads;
  expect(url).toMatch(/^http.*\/api\/v1\/scan$/);
  expect(headers.authorization).toBe('Bearer token-1');
  expect(body.get('photo').uri).toBe('file:///scaled.jpg');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/Card a.*\$10\.00 Near Mint/),
  );
});

test('a HEIC from the library is sent as a JPEG, and doubt opens the bottom sheet', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.HEIC' }] });
  answerScan = () => ({
    ok: true,
    json: async () => scanReply([candidate('a', 0.5), candidate('b', 0.4, 25)]),
  });
  await openScan();
  await press('Choose a photo');
  await press(/Card b/);
  expect(screen.getByTestId('market-price')).toHaveTextContent('$25.00');
  expect(phone.resize.mock.calls[0][0]).toBe('file:///IMG_1.HEIC');
  expect(uploads[0].body.get('photo').uri).toBe('file:///scaled.jpg');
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

test("a denied camera links to the phone's settings", async () => {
  phone.permission = 'denied';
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
