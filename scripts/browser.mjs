import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The system's Chromium, if there is one. Without it, Playwright uses its own. */
export const systemChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find(existsSync);
