// Classifies raw contacts as navigation, editing, a tap or a resting palm. It runs on the UI thread.
// Each function takes the previous state and returns {state, events}; coordinates are screen points.

const FINGER_SLOP = 8;
const STYLUS_SLOP = 3;
const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_DISTANCE = 32;
const VELOCITY_WINDOW_MS = 100;

export const INITIAL_TOUCH_STATE = {
  // 'idle', 'pending' (within the slop), 'navigating' or 'editing'
  phase: 'idle',
  contacts: [],
  samples: [],
  hasPinched: false,
  lastTap: null,
};

function getCentroid(contacts) {
  'worklet';
  const first = contacts[0];
  const second = contacts[1] ?? first;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

function calculateVelocity(samples, time) {
  'worklet';
  const recent = samples.filter(
    sample => time - sample.time <= VELOCITY_WINDOW_MS,
  );
  if (recent.length < 2 || time === recent[0].time) {
    return {velocityX: 0, velocityY: 0};
  }
  const first = recent[0];
  const last = recent[recent.length - 1];
  const seconds = (time - first.time) / 1000;
  return {
    velocityX: (last.x - first.x) / seconds,
    velocityY: (last.y - first.y) / seconds,
  };
}

function createInterruptionEvents(phase) {
  'worklet';
  if (phase === 'editing') {
    return [{type: 'dragCancel'}];
  }
  return phase === 'navigating'
    ? [{type: 'navigationEnd', velocityX: 0, velocityY: 0}]
    : [];
}

/** `contact` is {id, x, y, isStylus, canEdit, canTap}. */
export function addContact(state, contact) {
  'worklet';
  const added = {...contact, startX: contact.x, startY: contact.y};
  if (state.contacts.some(({isStylus}) => isStylus)) {
    return {state, events: []};
  }
  // A stylus replaces the fingers already down. Untracked, they stay ignored until they lift.
  if (contact.isStylus || state.phase === 'idle') {
    return {
      state: {...state, phase: 'pending', contacts: [added], samples: []},
      events: createInterruptionEvents(state.phase),
    };
  }
  return {
    state: {
      ...state,
      phase: 'navigating',
      contacts: [...state.contacts, added],
      hasPinched: true,
      samples: [],
    },
    events: state.phase === 'editing' ? [{type: 'dragCancel'}] : [],
  };
}

function trackNavigation(state, contacts, time) {
  'worklet';
  const before = getCentroid(state.contacts);
  const after = getCentroid(contacts);
  const samples = [...state.samples.slice(-7), {x: after.x, y: after.y, time}];
  const event = {
    type: 'navigate',
    x: before.x,
    y: before.y,
    changeX: after.x - before.x,
    changeY: after.y - before.y,
    scaleChange:
      before.span > 0 && after.span > 0 ? after.span / before.span : 1,
  };
  return {
    state: {...state, phase: 'navigating', contacts, samples},
    events: [event],
  };
}

/** `touches` are the {id, x, y} that moved. */
export function moveContacts(state, touches, time) {
  'worklet';
  const findTouch = contact => touches.find(({id}) => id === contact.id);
  if (!state.contacts.some(findTouch)) {
    return {state, events: []};
  }
  const contacts = state.contacts.map(contact => {
    const touch = findTouch(contact);
    return touch ? {...contact, x: touch.x, y: touch.y} : contact;
  });
  if (state.phase === 'navigating') {
    return trackNavigation(state, contacts, time);
  }
  const {x, y, startX, startY, isStylus, canEdit} = contacts[0];
  const moveEvent = {type: 'dragMove', x, y};
  if (state.phase === 'editing') {
    return {state: {...state, contacts}, events: [moveEvent]};
  }
  const slop = isStylus ? STYLUS_SLOP : FINGER_SLOP;
  if (Math.hypot(x - startX, y - startY) < slop) {
    return {state, events: []};
  }
  if (!canEdit) {
    return trackNavigation(state, contacts, time);
  }
  return {
    state: {...state, phase: 'editing', contacts},
    events: [{type: 'dragStart', x: startX, y: startY}, moveEvent],
  };
}

function finishTap(state, {x, y, canTap}, time) {
  'worklet';
  if (!canTap) {
    return {state: INITIAL_TOUCH_STATE, events: []};
  }
  const {lastTap} = state;
  const isDoubleTap =
    lastTap !== null &&
    time - lastTap.time < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_DISTANCE;
  return {
    state: {...INITIAL_TOUCH_STATE, lastTap: isDoubleTap ? null : {x, y, time}},
    events: [{type: 'tap', x, y, isDoubleTap}],
  };
}

export function removeContacts(state, touches, time) {
  'worklet';
  const contacts = state.contacts.filter(
    contact => !touches.some(({id}) => id === contact.id),
  );
  if (contacts.length === state.contacts.length) {
    return {state, events: []};
  }
  if (contacts.length > 0) {
    return {state: {...state, contacts, samples: []}, events: []};
  }
  const contact = state.contacts[0];
  if (state.phase === 'pending') {
    return finishTap(state, contact, time);
  }
  const event =
    state.phase === 'editing'
      ? {type: 'dragEnd', x: contact.x, y: contact.y}
      : {
          type: 'navigationEnd',
          isSwipe: !state.hasPinched,
          ...calculateVelocity(state.samples, time),
        };
  return {state: INITIAL_TOUCH_STATE, events: [event]};
}

/** The system cancels a palm that it recognizes, which must not end the stylus's stroke. */
export function cancelContacts(state, touches) {
  'worklet';
  const isTracked = ({id}) => state.contacts.some(contact => contact.id === id);
  if (!touches.some(isTracked)) {
    return {state, events: []};
  }
  return {
    state: INITIAL_TOUCH_STATE,
    events: createInterruptionEvents(state.phase),
  };
}
