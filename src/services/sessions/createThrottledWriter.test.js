import {createThrottledWriter} from './createThrottledWriter';

const INTERVAL_MS = 200;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes 60 values a second at most 5 times a second', async () => {
  const write = jest.fn(async () => {});
  const writer = createThrottledWriter(write, INTERVAL_MS);

  for (let frame = 0; frame < 60; frame += 1) {
    writer.push(frame);
    await jest.advanceTimersByTimeAsync(16);
  }

  expect(write).toHaveBeenCalledTimes(5);
});

test('ends with the latest value', async () => {
  const write = jest.fn(async () => {});
  const writer = createThrottledWriter(write, INTERVAL_MS);

  [1, 2, 3].forEach(writer.push);
  await jest.advanceTimersByTimeAsync(1000);

  expect(write.mock.calls).toEqual([[1], [3]]);
});

test('keeps one write in flight', async () => {
  const write = jest.fn(() => new Promise(() => {}));
  const writer = createThrottledWriter(write, INTERVAL_MS);

  [1, 2].forEach(writer.push);
  await jest.advanceTimersByTimeAsync(1000);

  expect(write).toHaveBeenCalledTimes(1);
});

test('skips a value that has not changed', async () => {
  const write = jest.fn(async () => {});
  const writer = createThrottledWriter(write, INTERVAL_MS);
  writer.push({x: 1});
  await jest.advanceTimersByTimeAsync(1000);

  writer.push({x: 1});

  expect(write).toHaveBeenCalledTimes(1);
});
