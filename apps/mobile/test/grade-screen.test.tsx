import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { endSession, startSession } from '@/lib/session/session';
import { phone } from './support/phone';
import { user } from './support/records';

jest.mock('expo-camera', () => require('./support/phone').camera);
jest.mock('expo-image-manipulator', () => require('./support/phone').imageManipulator);
jest.mock('expo-file-system', () => require('./support/phone').fileSystem);

const PATIENT = { timeout: 60_000 };
const REPORT = {
  ...{
    id: 'g1',
    userId: user.id,
    cardId: null,
    card: null,
    frontKey: 'k1',
    frontUrl: '/k1',
    backKey: null,
  },
  ...{ status: 'done', corners: 8, edges: 9, surface: 10, overall: 8.5, centering: 57 },
  ...{ caveats: [], failure: null, createdAt: user.createdAt },
};

afterEach(() => act(() => endSession('left')));

test('a photo from the camera is uploaded large, and its grade is shown', async () => {
  const replies = { '/media': { key: 'k1', url: '/k1' }, '/grades': REPORT, '/grades/g1': REPORT };
  const sent = {};
  globalThis.fetch = async (url, { body }) => {
    const path = url.split('/api/v1')[1];
    if (!replies[path]) throw new Error('Out of reach');
    sent[path] = body;
    return Response.json(replies[path]);
  };
  await startSession({ token: 'token-1', user });
  renderRouter('./app', { initialUrl: '/grade' });

  for (const name of ['Photograph the front', 'Grade this card']) {
    const button = await screen.findByRole('button', { name, disabled: false }, PATIENT);
    await act(async () => fireEvent.press(button));
  }

  expect(await screen.findByTestId('overall-grade', {}, PATIENT)).toHaveTextContent('8.5');
  expect(screen.getByText('Centering is about 57/43.')).toBeOnTheScreen();
  expect(phone.save).toHaveBeenCalledWith(expect.objectContaining({ width: 1536, height: 2048 }));
  expect(JSON.parse(sent['/grades'])).toEqual({ frontKey: 'k1' });
});
