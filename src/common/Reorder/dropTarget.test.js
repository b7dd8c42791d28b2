import {calculateMove, findDropTarget} from './dropTarget';

const ROW = ['a', 'b', 'c'].map((id, index) => ({
  id,
  index,
  groupId: 'first',
  frame: {x: index * 110, y: 0, width: 100, height: 100},
}));

function dropAt(source, point) {
  return calculateMove(source, findDropTarget(ROW, point, 'horizontal'));
}

test('moves the first item to the end when dropped past the last', () => {
  expect(dropAt(ROW[0], [400, 50])).toEqual({
    id: 'a',
    groupId: 'first',
    index: 2,
  });
});

test('moves the last item to the start when dropped on the left half of the first', () => {
  expect(dropAt(ROW[2], [20, 50])).toEqual({
    id: 'c',
    groupId: 'first',
    index: 0,
  });
});

test('reports no move for a drop in the gap beside the dragged item', () => {
  expect(dropAt(ROW[0], [120, 50])).toBeNull();
});

test('inserts an item of another group at the gap index', () => {
  const source = {id: 'z', groupId: 'second', index: 0};

  expect(dropAt(source, [200, 50])).toEqual({
    id: 'z',
    groupId: 'first',
    index: 2,
  });
});
