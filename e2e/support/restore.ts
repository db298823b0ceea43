export async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  await (await chooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

/** Fills the app the way a user would: through Restore. It ends on Today. */
export async function fillWith(page, content) {
  await page.goto('/settings/restore');
  await chooseFile(page, content);
  await page.getByRole('button', { name: 'Restore', exact: true }).click({ timeout: 120_000 });
  await page.getByText(/^Restored/).waitFor({ timeout: 120_000 });
  await page.getByRole('button', { name: 'Dismiss' }).click();
}
