// A fictional single-storey clinic. Lengths are in feet from grid intersection A/1, with y toward the south.

export const BUILDING = {width: 60, depth: 36, parapetHeight: 14};

export const COLUMN_GRID = {1: 0, 2: 20, 3: 40, 4: 60};
export const ROW_GRID = {A: 0, B: 14, C: 20, D: 36};

/** Wall centre lines as [x1, y1, x2, y2]. */
export const EXTERIOR_WALLS = [
  [0, 0, 60, 0],
  [60, 0, 60, 36],
  [0, 36, 60, 36],
  [0, 0, 0, 36],
];

export const PARTITIONS = [
  ...[12, 20, 30, 40, 50].map(x => [x, 0, x, 14]),
  ...[28, 44].map(x => [x, 20, x, 36]),
  [0, 14, 60, 14],
  [20, 14, 20, 36],
  [20, 20, 60, 20],
  [20, 29, 28, 29],
];

function createRoom(number, name, bounds, label, floorFinish) {
  const [x, y, width, depth] = bounds;
  return {number, name, x, y, width, depth, label, floorFinish};
}

export const ROOMS = [
  createRoom(101, 'WAITING', [0, 14, 20, 22], [10, 26], 'LVT'),
  createRoom(102, 'OFFICE', [0, 0, 12, 14], [6, 8.6], 'CARPET'),
  createRoom(103, 'RECORDS', [12, 0, 8, 14], [16, 6], 'CARPET'),
  createRoom(104, 'EXAM 1', [20, 0, 10, 14], [24.2, 7], 'SHEET VINYL'),
  createRoom(105, 'EXAM 2', [30, 0, 10, 14], [34.2, 7], 'SHEET VINYL'),
  createRoom(106, 'EXAM 3', [40, 0, 10, 14], [44.2, 7], 'SHEET VINYL'),
  createRoom(107, 'LAB', [50, 0, 10, 14], [54, 7], 'SHEET VINYL'),
  createRoom(108, 'CORRIDOR', [20, 14, 40, 6], [38, 16.3], 'LVT'),
  createRoom(109, 'RESTROOM', [20, 20, 8, 9], [24.6, 24.4], 'TILE'),
  createRoom(110, 'MECH', [20, 29, 8, 7], [24, 32.6], 'SEALED CONC.'),
  createRoom(111, 'TREATMENT', [28, 20, 16, 16], [33.4, 27.4], 'SHEET VINYL'),
  createRoom(112, 'STAFF ROOM', [44, 20, 16, 16], [52.6, 23.6], 'LVT'),
];

/** Angles are the leaf's direction from the hinge at (x, y), in degrees clockwise from east. */
function createDoor(mark, [x, y], closedAngle, openAngle, material = 'WOOD') {
  return {mark, x, y, width: 3, closedAngle, openAngle, material};
}

export const DOORS = [
  createDoor('101A', [7, 36], 0, 90, 'ALUMINUM'),
  createDoor('101B', [13, 36], 180, 90, 'ALUMINUM'),
  createDoor('102', [11, 14], 180, 270),
  createDoor('103', [13, 14], 0, -90),
  createDoor('104', [21, 14], 0, -90),
  createDoor('105', [31, 14], 0, -90),
  createDoor('106', [41, 14], 0, -90),
  createDoor('107', [51, 14], 0, -90),
  createDoor('108A', [20, 15.5], 90, 0),
  createDoor('108B', [60, 15.5], 90, 0, 'STEEL'),
  createDoor('109', [27, 20], 180, 270),
  createDoor('110', [22.5, 36], 0, 90, 'STEEL'),
  createDoor('111', [29, 20], 0, 90),
  createDoor('112', [45, 20], 0, 90),
];

/** Window centre lines as [x1, y1, x2, y2]. */
export const WINDOWS = [
  ...[3.5, 22.5, 32.5, 42.5, 52.5].map(x => [x, 0, x + 5, 0]),
  ...[1.5, 14.5].map(x => [x, 36, x + 4, 36]),
  ...[32, 45, 53].map(x => [x, 36, x + 5, 36]),
  ...[4.5, 22, 29].map(y => [0, y, 0, y + 5]),
  [60, 29, 60, 34],
];
