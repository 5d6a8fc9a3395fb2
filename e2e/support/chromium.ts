import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = COMMANDS.flatMap((name) => PATH.split(delimiter).map((dir) => join(dir, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, chromium.executablePath()]).find(
    existsSync,
  );
  if (found) return found;
  throw new Error(
    `No Chromium was found${CHROMIUM_PATH ? ` at ${CHROMIUM_PATH}` : ''}. Install your system's chromium package, ` +
      'run `npx playwright install chromium`, or set CHROMIUM_PATH to a Chrome or Chromium.',
  );
}

/** Chromium with a fake camera, which plays `cameraFile` (a JPEG named .mjpeg) when given. */
export function launchOptions(cameraFile?: string): LaunchOptions {
  const feed = cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : [];
  return { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream', ...feed] };
}
