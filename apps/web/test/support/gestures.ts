const STEP_COUNT = 8;
const STEP_SECONDS = 0.2;

/** Waits until the element has stopped moving, and returns its centre. */
export async function getCentre(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragWithMouse(page, start, { x = 0, y = 0 }) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: STEP_COUNT });
  await page.mouse.up();
}

/** Playwright's touchscreen only taps, so this goes through the DevTools protocol. */
export async function dragWithTouch(page, start, { x = 0, y = 0 }) {
  const session = await page.context().newCDPSession(page);
  // Explicit times make the drag slow on any machine, so that it never becomes a fling.
  let timestamp = Date.now() / 1000 - (STEP_COUNT + 2) * STEP_SECONDS;
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += STEP_SECONDS),
    });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await sendTouch('touchMove', [{ x: start.x + x * fraction, y: start.y + y * fraction }]);
  }
  await sendTouch('touchEnd', []);
}

/** Swipes the only row of Favourites to the left with `drag`. */
export async function swipeFavouriteAway(page, drag) {
  await drag(page, await getCentre(page.getByTestId('swipeable-row')), { x: -180 });
}
