import {useState} from 'react';

/** Tracks the shown item of a changing list: it follows a move, and jumps to a new item of `userId`. */
export function useCurrentIndex(items, initialIndex, userId) {
  const [tracked, setTracked] = useState({items, index: initialIndex});
  const setIndex = index => setTracked({items, index});
  if (tracked.items === items) {
    return [tracked.index, setIndex];
  }
  const knownIds = new Set(tracked.items.map(item => item.id));
  const currentId = tracked.items[tracked.index]?.id;
  const candidates = [
    items.findIndex(item => item.authorId === userId && !knownIds.has(item.id)),
    items.findIndex(item => item.id === currentId),
    Math.min(tracked.index, items.length - 1),
  ];
  const index = candidates.find(candidate => candidate >= 0) ?? 0;
  setIndex(index);
  return [index, setIndex];
}
