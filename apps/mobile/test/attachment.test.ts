import { openBitmap } from '@/lib/photo/bitmap';
import { ATTACHMENT_SIZE } from '@/lib/photo/photo';
import { phone } from './support/phone';

jest.mock('expo-file-system', () => require('./support/phone').fileSystem);
jest.mock('expo-image-manipulator', () => ({
  ...require('./support/phone').imageManipulator,
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

test.each([
  ['file:///picked.PNG', 'png'],
  ['file:///picked.heic', 'jpeg'],
])('%s is attached as %s, so that nothing transparent turns black', async (uri, format) => {
  await (await openBitmap(uri)).jpeg(ATTACHMENT_SIZE);
  expect(phone.save).toHaveBeenLastCalledWith(expect.objectContaining({ format }));
});
