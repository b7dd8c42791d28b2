import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {
  createQueryPattern,
  findMatches,
  foldCharacters,
} from 'services/search/textMatching';
import {
  selectForeignAnnotations,
  selectMarkups,
  selectPages,
} from 'store/records/selectors';

export const MAX_HIT_COUNT = 2000;

export const selectQuery = state => state.search.query;
export const selectTextByContentId = state => state.search.textByContentId;

const selectQueryPattern = createSelector(selectQuery, createQueryPattern, {
  memoize: lruMemoize,
});

// By page text: while pages arrive one at a time, each is searched once per query.
const cachedHits = new WeakMap();

function findPageTextHits(page, pageText, pattern) {
  const cached = cachedHits.get(pageText);
  if (cached?.pattern === pattern) {
    return cached.hits;
  }
  const textHits = findMatches(pageText.foldedText, pattern, MAX_HIT_COUNT).map(
    range => ({
      id: `${page.id}/text/${range.start}`,
      kind: 'text',
      pageId: page.id,
      text: pageText.text,
      range,
    }),
  );
  const shxHits = pageText.shxTexts.flatMap(
    ({text, foldedText, bounds}, index) =>
      findMatches(foldedText, pattern, 1).map(range => ({
        id: `${page.id}/shx/${index}`,
        kind: 'shx',
        pageId: page.id,
        text,
        range,
        bounds,
      })),
  );
  const hits = [...textHits, ...shxHits];
  cachedHits.set(pageText, {pattern, hits});
  return hits;
}

const selectComments = createSelector(
  [selectMarkups, selectForeignAnnotations],
  (markups, annotations) =>
    [...markups, ...annotations]
      .filter(markup => markup.comment)
      .map(markup => ({markup, foldedText: foldCharacters(markup.comment)})),
);

const selectCommentHitsByPage = createSelector(
  [selectComments, selectQueryPattern],
  (comments, pattern) => {
    const hitsByPageId = new Map();
    for (const {markup, foldedText} of pattern ? comments : []) {
      const [range] = findMatches(foldedText, pattern, 1);
      if (range) {
        const {id, pageId, comment, authorName} = markup;
        const hits = hitsByPageId.get(pageId) ?? [];
        hits.push({
          id,
          kind: 'comment',
          pageId,
          text: comment,
          range,
          authorName,
        });
        hitsByPageId.set(pageId, hits);
      }
    }
    return hitsByPageId;
  },
);

/** The query's hits in page order: `{id, kind: 'text' | 'shx' | 'comment', pageId, text, range}`. */
export const selectHits = createSelector(
  [
    selectPages,
    selectTextByContentId,
    selectCommentHitsByPage,
    selectQueryPattern,
  ],
  (pages, textByContentId, commentHitsByPageId, pattern) => {
    let hits = [];
    for (const page of pattern ? pages : []) {
      const pageText = textByContentId[page.contentId];
      hits = hits.concat(
        pageText ? findPageTextHits(page, pageText, pattern) : [],
        commentHitsByPageId.get(page.id) ?? [],
      );
      if (hits.length >= MAX_HIT_COUNT) {
        return hits.slice(0, MAX_HIT_COUNT);
      }
    }
    return hits;
  },
);

/** `{indexedCount, pageCount, scanLabels, unreadableLabels}` */
export const selectIndexSummary = createSelector(
  [selectPages, selectTextByContentId],
  (pages, textByContentId) => {
    const listLabels = predicate =>
      pages
        .filter(page => predicate(textByContentId[page.contentId]))
        .map(page => page.label);
    return {
      pageCount: pages.length,
      indexedCount: listLabels(Boolean).length,
      scanLabels: listLabels(pageText => pageText?.isScan),
      unreadableLabels: listLabels(pageText => pageText?.isUnreadable),
    };
  },
);
