// Page edits before Save. A staged page is `{id, page, rotation, origin}`: `page` is the page as its document
// stores it, and `origin` is `{documentId, insertionId?}`, or null for a blank page.
import {createId} from 'services/createId';

const POINTS_PER_INCH = 72;
const POINTS_PER_MILLIMETRE = POINTS_PER_INCH / 25.4;

const createPaperSize = (name, width, height, unit) => {
  const pointsPerUnit = unit === 'in' ? POINTS_PER_INCH : POINTS_PER_MILLIMETRE;
  return {
    name,
    width,
    height,
    unit,
    size: [width * pointsPerUnit, height * pointsPerUnit],
  };
};

/** `size` is `[width, height]` in points, in portrait. */
export const PAPER_SIZES = [
  createPaperSize('Letter', 8.5, 11, 'in'),
  createPaperSize('Tabloid', 11, 17, 'in'),
  createPaperSize('ARCH C', 18, 24, 'in'),
  createPaperSize('ANSI D', 22, 34, 'in'),
  createPaperSize('ARCH D', 24, 36, 'in'),
  createPaperSize('ARCH E1', 30, 42, 'in'),
  createPaperSize('ARCH E', 36, 48, 'in'),
  createPaperSize('A4', 210, 297, 'mm'),
  createPaperSize('A3', 297, 420, 'mm'),
  createPaperSize('A2', 420, 594, 'mm'),
  createPaperSize('A1', 594, 841, 'mm'),
  createPaperSize('A0', 841, 1189, 'mm'),
];

export function stagePages(documentId, pages) {
  return pages.map(page => ({
    id: page.id,
    page,
    rotation: page.rotation,
    origin: {documentId},
  }));
}

/** Stages copies of another document's pages. */
export function stageCopies(documentId, pages) {
  const origin = {documentId, insertionId: createId()};
  return pages.map(page => ({
    id: createId(),
    page,
    rotation: page.rotation,
    origin,
  }));
}

export function stageBlankPage([width, height]) {
  const page = {box: [0, 0, width, height], rotation: 0, userUnit: 1};
  return {id: createId(), page, rotation: 0, origin: null};
}

export const isCopiedPage = stagedPage =>
  Boolean(stagedPage.origin?.insertionId);

export const isNewPage = stagedPage =>
  !stagedPage.origin || isCopiedPage(stagedPage);

/** `degrees` is 90 for clockwise or -90. */
export function rotatePages(stagedPages, ids, degrees) {
  return stagedPages.map(stagedPage =>
    ids.includes(stagedPage.id)
      ? {...stagedPage, rotation: (stagedPage.rotation + degrees + 360) % 360}
      : stagedPage,
  );
}

export function insertPages(stagedPages, addedPages, index) {
  return [
    ...stagedPages.slice(0, index),
    ...addedPages,
    ...stagedPages.slice(index),
  ];
}

/** Moves the pages, in their current order, so that the first is at `index`. */
export function movePages(stagedPages, ids, index) {
  const isMoved = stagedPage => ids.includes(stagedPage.id);
  const otherPages = stagedPages.filter(stagedPage => !isMoved(stagedPage));
  return insertPages(otherPages, stagedPages.filter(isMoved), index);
}

/** Moves the pages to where one of them, `draggedId`, was dropped; `dropIndex` is its index had it moved alone. */
export function dropPages(stagedPages, ids, draggedId, dropIndex) {
  const precedingPages = movePages(stagedPages, [draggedId], dropIndex).slice(
    0,
    dropIndex,
  );
  const index = precedingPages.filter(({id}) => !ids.includes(id)).length;
  return movePages(stagedPages, ids, index);
}

export function deletePages(stagedPages, ids) {
  const remainingPages = stagedPages.filter(({id}) => !ids.includes(id));
  if (remainingPages.length === 0) {
    throw new RangeError(`Deleting ${ids.length} pages would leave none`);
  }
  return remainingPages;
}

export function hasPageEdits(stagedPages, pages) {
  return (
    stagedPages.length !== pages.length ||
    stagedPages.some(
      ({id, rotation}, index) =>
        id !== pages[index].id || rotation !== pages[index].rotation,
    )
  );
}
