import type { Page } from '@playwright/test';
import { drawPicture } from '@tcscan/samples/draw';
import { simulatePhoto, type Effects } from '@tcscan/samples/simulate';

/** A simulated photo of a sample printing, or of an empty table. */
export async function photoOf(
  printing: { id: string } | null,
  effects: Partial<Effects> = {},
): Promise<Uint8Array> {
  const picture = printing && (await drawPicture(printing.id));
  return simulatePhoto(picture, { seed: printing?.id ?? 'table', ...effects });
}

// Runs in the page. The browser still decides on permission; only the picture is replaced, so that
// a test can change cards while the camera runs.
function replaceCameraPicture() {
  if (!navigator.mediaDevices) return;
  const canvas = document.createElement('canvas');
  const paint = () =>
    window.heldPicture && canvas.getContext('2d').drawImage(window.heldPicture, 0, 0);
  let lastRefresh = Promise.resolve();
  // In turn, so that an earlier picture cannot arrive after a later one.
  window.refreshCamera = () => (lastRefresh = lastRefresh.then(refresh));
  const refresh = async () => {
    const bytes = Uint8Array.from(atob(await window.cameraPicture()), (char) => char.charCodeAt(0));
    window.heldPicture = await createImageBitmap(new Blob([bytes]));
    Object.assign(canvas, { width: window.heldPicture.width, height: window.heldPicture.height });
    paint();
    // The first frames to arrive may have been on their way already.
    for (const video of document.querySelectorAll('video'))
      for (let frame = 0; frame < 3 && video.srcObject?.active && video.isConnected; frame++)
        await new Promise((shown) => video.requestVideoFrameCallback(shown));
  };
  const openRealCamera = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async () => {
    for (const track of (await openRealCamera({ video: true })).getTracks()) track.stop();
    await window.refreshCamera();
    window.cameraStream = canvas.captureStream();
    paint();
    return window.cameraStream;
  };
  setInterval(() => window.cameraStream?.active && paint(), 150);
}

export interface FakeCamera {
  /** Holds a sample printing (or nothing) in front of the camera, before or after the page opens. */
  show(printing: { id: string } | null, effects?: Partial<Effects>): Promise<void>;
  showPhoto(jpeg: Uint8Array): Promise<void>;
  /** Holds the printing up and presses the shutter. */
  scan(printing: { id: string } | null, effects?: Partial<Effects>): Promise<void>;
  isOn(): Promise<boolean>;
}

export async function installCamera(page: Page): Promise<FakeCamera> {
  let current: Uint8Array | undefined;
  let pressedAt = 0;
  await page.exposeFunction('cameraPicture', async () =>
    Buffer.from(current ?? (await photoOf(null))).toString('base64'),
  );
  await page.addInitScript(replaceCameraPicture);
  const camera: FakeCamera = {
    async showPhoto(jpeg) {
      current = jpeg;
      await page.evaluate(() => window.refreshCamera?.());
    },
    show: async (printing, effects) => camera.showPhoto(await photoOf(printing, effects)),
    async scan(printing, effects) {
      const shutter = page.getByRole('button', { name: 'Scan card', exact: true }).last();
      await shutter.click({ trial: true });
      await camera.show(printing, effects);
      // Two presses any closer are a double tap.
      await page.waitForTimeout(Math.max(0, pressedAt + 500 - Date.now()));
      await shutter.click();
      pressedAt = Date.now();
    },
    isOn: () => page.evaluate(() => Boolean(window.cameraStream?.active)),
  };
  return camera;
}
