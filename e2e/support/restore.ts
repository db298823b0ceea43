import { writeFileSync } from 'node:fs';

import { test } from '@playwright/test';

export async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const path = test.info().outputPath('export.json');
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  await (await chooser).setFiles(path);
}

/** Fills the app the way a user would: through Restore. It ends on Today. */
export async function fillWith(page, content) {
  await page.goto('/settings/restore');
  await chooseFile(page, content);
  await page.getByRole('button', { name: 'Restore', exact: true }).click({ timeout: 120_000 });
  await page.getByText(/^Restored/).waitFor({ timeout: 120_000 });
  await page.getByRole('button', { name: 'Dismiss' }).click();
}
