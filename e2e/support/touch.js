// Real touch and pen input through the DevTools protocol. Points are [x, y] in window coordinates.
const sessions = new WeakMap();

const STEPS_PER_SEGMENT = 6;

async function sendCommand(page, method, parameters) {
  if (!sessions.has(page)) {
    sessions.set(page, await page.context().newCDPSession(page));
  }
  await sessions.get(page).send(method, parameters);
}

/** `type` is 'touchStart', 'touchMove' or 'touchEnd'; `points` are all fingers down, or [] to lift them. */
function dispatchTouch(page, type, points) {
  const touchPoints = points.map(([x, y], id) => ({x, y, id}));
  return sendCommand(page, 'Input.dispatchTouchEvent', {type, touchPoints});
}

function interpolate([startX, startY], [endX, endY], fraction) {
  return [
    startX + (endX - startX) * fraction,
    startY + (endY - startY) * fraction,
  ];
}

function listSteps(points) {
  return points
    .slice(1)
    .flatMap((end, index) =>
      Array.from({length: STEPS_PER_SEGMENT}, (_, step) =>
        interpolate(points[index], end, (step + 1) / STEPS_PER_SEGMENT),
      ),
    );
}

/** Drags one finger through `points`. `beforeRelease` runs while it is still down. */
async function dragFinger(page, points, beforeRelease) {
  await dispatchTouch(page, 'touchStart', [points[0]]);
  for (const point of listSteps(points)) {
    await dispatchTouch(page, 'touchMove', [point]);
  }
  await beforeRelease?.();
  await dispatchTouch(page, 'touchEnd', []);
}

async function dragStylus(page, points) {
  const dispatchPen = (type, [x, y]) =>
    sendCommand(page, 'Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      force: 0.7,
    });
  await dispatchPen('mousePressed', points[0]);
  for (const point of listSteps(points)) {
    await dispatchPen('mouseMoved', point);
  }
  await dispatchPen('mouseReleased', points.at(-1));
}

/** Spreads or closes two fingers about `center`, changing their distance by `factor`. */
async function pinchFingers(page, [x, y], factor, beforeRelease) {
  const startRadius = factor > 1 ? 120 / factor : 120;
  const getFingers = radius => [
    [x - radius, y],
    [x + radius, y],
  ];
  await dispatchTouch(page, 'touchStart', getFingers(startRadius));
  for (let step = 1; step <= STEPS_PER_SEGMENT; step++) {
    const radius = startRadius * factor ** (step / STEPS_PER_SEGMENT);
    await dispatchTouch(page, 'touchMove', getFingers(radius));
  }
  await beforeRelease?.();
  await dispatchTouch(page, 'touchEnd', []);
}

/** Resolves how many times a finger, pen or mouse button went down while `action` ran. */
async function countTouches(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = {count: 0};
    window.addEventListener('pointerdown', () => state.count++, true);
    return state;
  });
  await action();
  return counter.evaluate(state => state.count);
}

module.exports = {
  countTouches,
  dispatchTouch,
  dragFinger,
  dragStylus,
  pinchFingers,
};
