function calculateDistance({x, y, width, height}, [pointX, pointY]) {
  return Math.hypot(
    Math.max(x - pointX, 0, pointX - x - width),
    Math.max(y - pointY, 0, pointY - y - height),
  );
}

/** Returns `{id, groupId, index, isAfter}` of the item nearest to `point`. `axis` is the direction in which indexes grow. */
export function findDropTarget(items, point, axis) {
  const {id, groupId, index, frame, isPlaceholder} = items.reduce(
    (nearest, item) =>
      calculateDistance(item.frame, point) <
      calculateDistance(nearest.frame, point)
        ? item
        : nearest,
  );
  const isAfter =
    axis === 'horizontal'
      ? point[0] > frame.x + frame.width / 2
      : point[1] > frame.y + frame.height / 2;
  return {id, groupId, index, isAfter: isAfter && !isPlaceholder};
}

/** Returns `{id, groupId, index}` with the index that `source` has after the drop, or null when it would not move. */
export function calculateMove(source, target) {
  const isSameGroup = source.groupId === target.groupId;
  const gapIndex = target.index + (target.isAfter ? 1 : 0);
  const index =
    isSameGroup && source.index < gapIndex ? gapIndex - 1 : gapIndex;
  if (isSameGroup && index === source.index) {
    return null;
  }
  return {id: source.id, groupId: target.groupId, index};
}
