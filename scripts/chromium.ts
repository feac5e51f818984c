import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium: the one that `CHROMIUM_PATH` names, or else `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  };
}
