import { uploadMedia } from '@tcscan/contracts/media';
import { File, Paths } from 'expo-file-system';
import { api } from '@/lib/api';

globalThis.FormData = class extends Map {
  append = this.set;
};

test('a phone uploads a file by its address, and hears of its progress', async () => {
  const photo = new File(Paths.cache, 'card.jpg');
  photo.write('the picture');
  globalThis.fetch = async (_, { body, onUpload }) => {
    for (const loaded of [25, 100]) onUpload(loaded, 100);
    return { ok: true, json: async () => ({ key: body.get('photo').textSync(), url: '/k' }) };
  };
  const onProgress = jest.fn();
  expect((await api(uploadMedia, { body: { photo }, onProgress })).key).toBe('the picture');
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});
