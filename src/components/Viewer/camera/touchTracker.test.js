import {
  addContact,
  cancelContacts,
  INITIAL_TOUCH_STATE,
  moveContacts,
  removeContacts,
} from './touchTracker';

const DRAWING_FINGER = {isStylus: false, canEdit: true, canTap: true};
const NAVIGATING_FINGER = {isStylus: false, canEdit: false, canTap: true};
const PALM = {isStylus: false, canEdit: false, canTap: false};
const STYLUS = {isStylus: true, canEdit: true, canTap: true};

const down = (id, x, y, kind) => state =>
  addContact(state, {id, x, y, ...kind});
const move =
  (id, x, y, time = 0) =>
  state =>
    moveContacts(state, [{id, x, y}], time);
const up =
  (id, time = 0) =>
  state =>
    removeContacts(state, [{id}], time);
const cancel = id => state => cancelContacts(state, [{id}]);

function collectEvents(...steps) {
  let state = INITIAL_TOUCH_STATE;
  return steps.flatMap(step => {
    const result = step(state);
    state = result.state;
    return result.events;
  });
}

const collectTypes = (...steps) =>
  collectEvents(...steps).map(({type}) => type);

test('a finger that barely moves is a tap where it landed', () => {
  expect(
    collectEvents(down(0, 50, 60, DRAWING_FINGER), move(0, 53, 62), up(0)),
  ).toEqual([{type: 'tap', x: 50, y: 60, isDoubleTap: false}]);
});

test.each([
  ['soon after and nearby is', 55, 200, true],
  ['late is not', 55, 600, false],
  ['far away is not', 200, 200, false],
])('a second tap %s a double tap', (_, x, time, expected) => {
  const events = collectEvents(
    down(0, 50, 60, NAVIGATING_FINGER),
    up(0, 0),
    down(0, x, 60, NAVIGATING_FINGER),
    up(0, time),
  );

  expect(events[1].isDoubleTap).toBe(expected);
});

test('a stroke starts where the finger landed, not where it left the slop', () => {
  expect(
    collectEvents(down(0, 50, 60, DRAWING_FINGER), move(0, 90, 60), up(0)),
  ).toEqual([
    {type: 'dragStart', x: 50, y: 60},
    {type: 'dragMove', x: 90, y: 60},
    {type: 'dragEnd', x: 90, y: 60},
  ]);
});

test('a second finger cancels the stroke and navigates until both have lifted', () => {
  expect(
    collectTypes(
      down(0, 50, 60, DRAWING_FINGER),
      move(0, 70, 60),
      down(1, 200, 60, DRAWING_FINGER),
      up(1),
      move(0, 100, 60),
      up(0),
    ),
  ).toEqual([
    'dragStart',
    'dragMove',
    'dragCancel',
    'navigate',
    'navigationEnd',
  ]);
});

test('spreading two fingers to twice their distance doubles the scale', () => {
  const [event] = collectEvents(
    down(0, 100, 0, NAVIGATING_FINGER),
    down(1, 200, 0, NAVIGATING_FINGER),
    move(1, 300, 0),
  );

  expect(event).toMatchObject({x: 150, changeX: 50, scaleChange: 2});
});

test.each([
  ['at once keeps its speed', 40, 1000],
  ['after a pause has no speed', 400, 0],
])('a pan released %s', (_, releaseTime, expectedVelocity) => {
  const events = collectEvents(
    down(0, 0, 0, NAVIGATING_FINGER),
    move(0, 20, 0, 20),
    move(0, 40, 0, 40),
    up(0, releaseTime),
  );

  expect(events.at(-1).velocityX).toBeCloseTo(expectedVelocity);
});

test('a palm that was down before the stylus neither draws nor pans', () => {
  expect(
    collectTypes(
      down(0, 400, 400, PALM),
      down(1, 50, 60, STYLUS),
      move(1, 90, 60),
      move(0, 420, 400),
      up(1),
      move(0, 440, 400),
      up(0),
    ),
  ).toEqual(['dragStart', 'dragMove', 'dragEnd']);
});

test('a palm that lands and is cancelled during a stylus stroke does not end it', () => {
  expect(
    collectTypes(
      down(0, 50, 60, STYLUS),
      move(0, 90, 60),
      down(1, 400, 400, PALM),
      cancel(1),
      up(0),
    ),
  ).toEqual(['dragStart', 'dragMove', 'dragEnd']);
});

test('a stylus discards the stroke that a palm had begun', () => {
  expect(
    collectTypes(
      down(0, 400, 400, DRAWING_FINGER),
      move(0, 420, 400),
      down(1, 50, 60, STYLUS),
    ).at(-1),
  ).toBe('dragCancel');
});

test('a brief palm contact places nothing', () => {
  expect(collectEvents(down(0, 400, 400, PALM), up(0))).toEqual([]);
});
