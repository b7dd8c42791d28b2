import {isPathChosen, setPathChosen} from './selectionDraft';

const EMPTY_DRAFT = {selections: [], excludedIds: [], deselectedIds: []};
const DIRECTORY = {id: 'set', name: 'Set', isDirectory: true};
const FILE = {id: 'plan', name: 'Plan.pdf', isDirectory: false};
const DIRECTORY_DRAFT = setPathChosen(EMPTY_DRAFT, [DIRECTORY], true);

test('a file in a ticked directory is ticked', () => {
  expect(isPathChosen(DIRECTORY_DRAFT, [DIRECTORY, FILE])).toBe(true);
});

test('unticking a file in a ticked directory excludes only that file', () => {
  const draft = setPathChosen(DIRECTORY_DRAFT, [DIRECTORY, FILE], false);

  expect(isPathChosen(draft, [DIRECTORY, FILE])).toBe(false);
  expect(isPathChosen(draft, [DIRECTORY])).toBe(true);
});

test('ticking an excluded file again restores the draft', () => {
  const draft = setPathChosen(DIRECTORY_DRAFT, [DIRECTORY, FILE], false);

  expect(setPathChosen(draft, [DIRECTORY, FILE], true)).toEqual(
    DIRECTORY_DRAFT,
  );
});

test('a file ticked on its own records its directory', () => {
  const draft = setPathChosen(EMPTY_DRAFT, [DIRECTORY, FILE], true);

  expect(draft.selections).toEqual([{...FILE, parentId: 'set'}]);
});
