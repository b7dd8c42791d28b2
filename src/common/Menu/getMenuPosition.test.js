import {getMenuPosition} from './getMenuPosition';

const PHONE = {
  menuWidth: 248,
  menuHeight: 200,
  window: {width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const getPositionAt = (x, y) =>
  getMenuPosition({...PHONE, anchor: {x, y, width: 44, height: 44}});

test('opens below an anchor that has room under it', () => {
  expect(getPositionAt(20, 100).top).toBeGreaterThanOrEqual(144);
});

test('opens above an anchor near the bottom edge', () => {
  expect(getPositionAt(20, 760).bottom).toBeGreaterThanOrEqual(844 - 760);
});

test('stays inside the window when neither alignment fits', () => {
  const {left} = getPositionAt(170, 100);

  expect(left).toBeGreaterThanOrEqual(0);
  expect(left + PHONE.menuWidth).toBeLessThanOrEqual(390);
});
