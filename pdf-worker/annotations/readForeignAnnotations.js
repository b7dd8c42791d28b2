import {mergeBounds} from 'markup/geometry/bounds';
import {clampValue} from 'markup/geometry/clampValue';
import {readForeignThreads} from './annotationThreads';
import {getNearestMarkupType} from './annotationTypes';
import {
  isColumnDeleted,
  readColumnDefinition,
  readColumnEntries,
  readColumnValues,
} from './columnValues';
import {listThreadFiles} from './embeddedFiles';
import {getBounds, getDictionary, getNumbers} from '../pdfLib/readObjects';
import {getDate, getPlainText} from './pdfValues';
import {readReviewStatus} from './reviewStates';

const DEFAULT_COLOR = '#000000';
const XML_ENTITIES = {amp: '&', apos: "'", gt: '>', lt: '<', quot: '"'};

function convertToRgb(components) {
  if (components.length === 1) {
    return Array(3).fill(components[0]);
  }
  if (components.length === 4) {
    const black = components[3];
    return components.slice(0, 3).map(ink => (1 - ink) * (1 - black));
  }
  return components;
}

/** A text box's /C is its background. Its text and border colour is in /DA. */
function readColorComponents(dictionary) {
  const match = /([\d.]{1,12}) ([\d.]{1,12}) ([\d.]{1,12}) rg/i.exec(
    getPlainText(dictionary, 'DA'),
  );
  return match
    ? match.slice(1).map(text => Number(text) || 0)
    : getNumbers(dictionary, 'C');
}

function readColor(dictionary) {
  const rgb = convertToRgb(readColorComponents(dictionary));
  if (rgb.length !== 3) {
    return DEFAULT_COLOR;
  }
  const hexPairs = rgb.map(component =>
    Math.round(clampValue(component, 0, 1) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexPairs.join('').toUpperCase()}`;
}

function readRichText(dictionary) {
  return getPlainText(dictionary, 'RC')
    .replace(/<\/p>|<br\s*\/?>/g, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&#(\d{1,5});/g, (_, code) => String.fromCodePoint(Number(code)))
    .replace(/&(amp|apos|gt|lt|quot);/g, (_, name) => XML_ENTITIES[name])
    .trim();
}

export function readComment(dictionary) {
  return getPlainText(dictionary, 'Contents') || readRichText(dictionary);
}

/** Dates are null when the annotation has none. */
export function readAuthorship(dictionary) {
  const createdAt = getDate(dictionary, 'CreationDate');
  const modifiedAt = getDate(dictionary, 'M');
  return {
    authorName: getPlainText(dictionary, 'T'),
    createdAt: createdAt ?? modifiedAt ?? null,
    modifiedAt: modifiedAt ?? createdAt ?? null,
  };
}

/** Returns the newest review state; of two with the same date, the later in the file. */
function readLatestStatus(states) {
  const latest = states
    .map(state => ({status: readReviewStatus(state), ...readAuthorship(state)}))
    .filter(({status}) => status)
    .sort((first, second) => first.modifiedAt - second.modifiedAt)
    .pop();
  return {
    status: latest?.status ?? 'none',
    statusAuthorName: latest?.authorName ?? null,
    statusAt: latest?.modifiedAt ?? null,
  };
}

function readReplies({id, replies}) {
  return replies
    .map((reply, index) => {
      const {authorName, createdAt} = readAuthorship(reply);
      const text = readComment(reply);
      return {id: `${id}-reply-${index}`, authorName, text, createdAt};
    })
    .sort((first, second) => first.createdAt - second.createdAt);
}

function readForeignAnnotation(thread, page, columnEntries) {
  const {root, members} = thread;
  const shapes = [root, ...members];
  const rectangles = shapes
    .map(shape => getBounds(shape, 'Rect'))
    .filter(Boolean);
  const comments = new Set(shapes.map(readComment).filter(Boolean));
  return {
    id: thread.id,
    pageId: page.id,
    isForeign: true,
    type: getNearestMarkupType(root),
    bounds:
      rectangles.length > 0
        ? mergeBounds(rectangles)
        : [page.box[0], page.box[3], page.box[0], page.box[3]],
    subject: getPlainText(root, 'Subj'),
    comment: [...comments].join('\n'),
    ...readAuthorship(root),
    color: readColor(root),
    ...readLatestStatus(thread.states),
    replies: readReplies(thread),
    customValues: readColumnValues(root, columnEntries),
    files: listThreadFiles(thread).map(({name, mimeType, sizeBytes}) => ({
      name,
      mimeType,
      sizeBytes,
    })),
    measurementLabel: getDictionary(root, 'Measure')
      ? getPlainText(root, 'Contents')
      : null,
  };
}

/** Returns the `annotations` and `customColumns` of a document's structure. */
export function readForeignAnnotations(pdfDocument, pages) {
  const columnEntries = readColumnEntries(pdfDocument.catalog);
  return {
    annotations: readForeignThreads(pdfDocument, pages).map(thread =>
      readForeignAnnotation(thread, pages[thread.pageIndex], columnEntries),
    ),
    customColumns: columnEntries
      .filter(entry => !isColumnDeleted(entry))
      .map(entry => ({id: entry.id, ...readColumnDefinition(entry)})),
  };
}
