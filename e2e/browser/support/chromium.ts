import type {LaunchOptions} from '@playwright/test';
import which from 'which';

export const PHONE_VIEWPORT = {width: 390, height: 844};
export const NARROW_VIEWPORT = {width: 320, height: 640};
export const LANDSCAPE_VIEWPORT = {width: 760, height: 360};

/** Uses TETHERLINE_CHROMIUM, or else the `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.TETHERLINE_CHROMIUM ?? which.sync('chromium'),
  };
}
