import {RecordMap} from './RecordMap';

const [first, second, third] = ['a', 'b', 'c'].map(id => ({id}));

test('a replaced record keeps its position in the insertion order', () => {
  const edited = {...first, comment: 'Edited'};

  const records = new RecordMap()
    .withRecords([first, second])
    .withRecords([third, edited]);

  expect([...records.values()]).toEqual([edited, second, third]);
});

test('an earlier version keeps a record that a later one replaces', () => {
  const earlier = new RecordMap().withRecords([first]);

  earlier.withRecords([{...first, comment: 'Edited'}]);

  expect(earlier.get(first.id)).toBe(first);
});

test('an earlier version lacks a record that a later one adds', () => {
  const earlier = new RecordMap().withRecords([first]);

  earlier.withRecords([second]);

  expect(earlier.has(second.id)).toBe(false);
});

test('two versions of one origin hold only their own additions', () => {
  const origin = new RecordMap().withRecords([first]);

  const versions = [second, third].map(record => origin.withRecords([record]));

  expect(
    versions.map(version => [version.get(second.id), version.get(third.id)]),
  ).toEqual([
    [second, undefined],
    [undefined, third],
  ]);
});
