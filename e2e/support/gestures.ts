export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real touch, so that the browser's own scrolling and tapping compete for it. */
async function putFingerOn(page, target) {
  await target.hover();
  const { x, y } = await centreOf(target);
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  return { x, y, touch };
}

export async function holdFingerUntil(page, target, awaited) {
  const { touch } = await putFingerOn(page, target);
  await awaited.waitFor();
  await touch('touchEnd');
}

export async function slideFinger(page, target, dx, dy) {
  const { x, y, touch } = await putFingerOn(page, target);
  for (let step = 0; step <= 16; step++) {
    await page.waitForTimeout(step ? 16 : 150);
    await touch('touchMove', { x: x + (dx * step) / 16, y: y + (dy * step) / 16 });
  }
  await page.waitForTimeout(150);
  await touch('touchEnd');
}

export async function dragMouse(page, target, dx, dy, holdMs = 0) {
  await target.hover();
  const { x, y } = await centreOf(target);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + dx, y + dy, { steps: 20 });
  await page.waitForTimeout(150);
  await page.mouse.up();
}
