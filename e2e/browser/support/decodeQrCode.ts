import type {Locator} from '@playwright/test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';

/** Reads the pixels on screen, and accepts only dark modules on a light ground. */
export async function decodeQrCode(image: Locator): Promise<string | null> {
  const {data, width, height} = PNG.sync.read(await image.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  return code?.data ?? null;
}
