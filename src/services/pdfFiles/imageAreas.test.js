import {calculateScreenArea} from './imageAreas';

const ARCH_D_PAGE = {box: [0, 0, 2592, 1728], rotation: 0, userUnit: 1};

function calculateImageSize(page, width, height) {
  const area = calculateScreenArea(page, {width, height});
  return [area.width, area.height];
}

test('a 3:2 sheet takes the width of a 4:3 screen', () => {
  expect(calculateImageSize(ARCH_D_PAGE, 2160, 1620)).toEqual([2160, 1440]);
});

test('a 3:2 sheet takes the height of a 16:10 screen', () => {
  expect(calculateImageSize(ARCH_D_PAGE, 2560, 1600)).toEqual([2400, 1600]);
});

test('turning the device keeps the size of the page image', () => {
  expect(calculateImageSize(ARCH_D_PAGE, 1620, 2160)).toEqual([2160, 1440]);
});

test('a page image is at most 3,000 pixels long', () => {
  expect(calculateImageSize(ARCH_D_PAGE, 7680, 4320)).toEqual([3000, 2000]);
});

test('a page image is at least 1,800 pixels long', () => {
  expect(calculateImageSize(ARCH_D_PAGE, 1280, 800)).toEqual([1800, 1200]);
});
