import type { Transport } from '@tcscan/contracts/client';

/** React Native's XMLHttpRequest reads a file from its address, and not from the object. */
function withFileAddresses(form: FormData): FormData {
  const sent = new FormData();
  for (const [name, value] of form) {
    const onDisk = typeof value === 'object' && 'uri' in value;
    const part = onDisk ? { uri: value.uri, name: value.name, type: value.type } : value;
    sent.append(name, part as Blob);
  }
  return sent;
}

/** XMLHttpRequest, since `fetch` tells nothing of an upload's progress, in a browser or on a phone. */
export const transport: Transport = (url, init, onProgress) => {
  const { method = 'GET', body, signal } = init;
  const headers = new Headers(init.headers);
  // A reply that is a file is not text.
  if (!headers.has('accept')) return fetch(url, init);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.withCredentials = false;
    headers.forEach((value, name) => request.setRequestHeader(name, value));
    if (body)
      request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onprogress = () => onProgress();
    request.onload = () => {
      const { status, responseText } = request;
      const json = async (): Promise<unknown> => JSON.parse(responseText);
      resolve({ ok: status >= 200 && status < 300, status, json });
    };
    request.onerror = request.onabort = () => reject(new Error('The request did not get through.'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body instanceof FormData ? withFileAddresses(body) : (body as string | undefined));
  });
};
