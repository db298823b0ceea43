export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real touch, so that the browser's own scrolling competes for it. */
export async function slideFinger(page, target, dx, dy) {
  await target.hover();
  const { x, y } = await centreOf(target);
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 0; step <= 16; step++) {
    await page.waitForTimeout(step ? 16 : 150);
    await touch('touchMove', { x: x + (dx * step) / 16, y: y + (dy * step) / 16 });
  }
  await page.waitForTimeout(150);
  await touch('touchEnd');
}

export async function holdDown(page, target) {
  await target.hover();
  await page.mouse.down();
  await page.waitForTimeout(900);
}
