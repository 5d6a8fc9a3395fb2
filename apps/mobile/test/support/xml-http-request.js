// React Native's XMLHttpRequest as far as the app uses it, answered by the `fetch` that a test sets.
module.exports = class XMLHttpRequest {
  upload = {};
  #request = { headers: {} };
  #controller = new AbortController();

  open(method, url) {
    this.url = url;
    this.#request.method = method;
  }

  setRequestHeader(name, value) {
    this.#request.headers[name] = value;
  }

  async send(body) {
    const { signal } = this.#controller;
    const onUpload = (loaded, total) => this.upload.onprogress?.({ loaded, total });
    // It spreads a part, which leaves nothing of an object but its own fields.
    if (body instanceof FormData)
      for (const [name, part] of body)
        if (typeof part === 'object')
          body.set(name, new (require('expo-file-system').File)({ ...part }.uri));
    try {
      const response = await fetch(this.url, { ...this.#request, body, signal, onUpload });
      this.responseText = JSON.stringify(await response.json());
      this.status = response.status ?? (response.ok ? 200 : 500);
    } catch {
      return signal.aborted || this.onerror();
    }
    if (!signal.aborted) this.onload();
  }

  abort() {
    this.#controller.abort();
    this.onabort();
  }
};
