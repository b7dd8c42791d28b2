import {CUSTOM_FIELD_PREFIX} from 'markup/review';
import {isMeasurementType} from 'markup/measurement/measure';
import {createId} from 'services/createId';
import {
  getForeignAnnotationId,
  readPageThreads,
} from '../annotations/annotationThreads';
import {
  readColumnDefinition,
  readColumnEntries,
  readColumnValues,
} from '../annotations/columnValues';
import {isStoredFormOf} from '../annotations/pdfValues';
import {readPrivateData} from '../annotations/privateData';
import {
  readAuthorship,
  readComment,
} from '../annotations/readForeignAnnotations';
import {readReviewStatus} from '../annotations/reviewStates';
import {getDictionaries, getText} from '../pdfLib/readObjects';
import {
  catalogDataSchema,
  customValuesDataSchema,
  replyDataSchema,
  statusDataSchema,
  viewportDataSchema,
} from './privateDataSchemas';
import {
  readOwnAnnotation,
  readOwnAttachment,
  readOwnMarkup,
} from './readOwnAnnotation';

// The author of what was added to a Keelmark markup in another program. No account has this id.
const EXTERNAL_AUTHOR_ID = 'external';

function createExternalRecord(dictionary, fields) {
  const {authorName, createdAt, modifiedAt} = readAuthorship(dictionary);
  return {
    id: createId(),
    authorId: EXTERNAL_AUTHOR_ID,
    authorName,
    createdAt: createdAt ?? Date.now(),
    modifiedAt: modifiedAt ?? Date.now(),
    ...fields,
  };
}

function collectAttachments(result, {members}, markupId) {
  for (const dictionary of members) {
    const data = readOwnAttachment(dictionary);
    if (data) {
      const {attachment, media} = data;
      result.attachments.push({...attachment, markupId, mediaId: media.id});
      result.mediaById.set(media.id, media);
      result.removedDictionaries.add(dictionary);
    }
  }
}

function collectReplies(result, {replies}, markupId, isOwnRoot) {
  for (const dictionary of replies) {
    const ownReply = readOwnAnnotation(dictionary, replyDataSchema)?.reply;
    if (ownReply || isOwnRoot) {
      const reply =
        ownReply ??
        createExternalRecord(dictionary, {text: readComment(dictionary)});
      result.replies.push({...reply, markupId});
      result.removedDictionaries.add(dictionary);
    }
  }
}

function collectStates(result, {states}, targetId, isOwnRoot) {
  const reviewStates = states.filter(readReviewStatus);
  for (const dictionary of states) {
    const ownChange = readOwnAnnotation(dictionary, statusDataSchema)?.change;
    // A record overrides the status in the file, so one that a later state has replaced stays in the file.
    const isEffective = dictionary === reviewStates[reviewStates.length - 1];
    if (!isOwnRoot && !(ownChange && isEffective)) {
      continue;
    }
    const value = readReviewStatus(dictionary);
    if (value) {
      const change =
        ownChange ?? createExternalRecord(dictionary, {field: 'status', value});
      result.changes.push({...change, targetId});
    }
    result.removedDictionaries.add(dictionary);
  }
}

function collectCustomValues(result, {root}, targetId, isOwnRoot) {
  const ownChanges =
    readPrivateData(root, customValuesDataSchema)?.changes ?? [];
  const storedValues = readColumnValues(root, result.columnEntries);
  for (const {id} of result.columnEntries) {
    const field = CUSTOM_FIELD_PREFIX + id;
    const value = storedValues[id] ?? '';
    const ownChange = ownChanges.find(
      change =>
        change.field === field && isStoredFormOf(value, String(change.value)),
    );
    if (ownChange || (isOwnRoot && value)) {
      const change = ownChange ?? createExternalRecord(root, {field, value});
      result.changes.push({...change, targetId});
    }
  }
}

/** A markup stays in the file, as another program's annotation, when records cannot hold its whole thread. */
function readRestorableMarkup(result, thread, isScaleKnown) {
  const data = readOwnMarkup(thread.root);
  const isRestorable =
    data &&
    !result.markupsById.has(data.markup.id) &&
    (isScaleKnown || !isMeasurementType(data.markup.type)) &&
    thread.members.every(readOwnAttachment) &&
    thread.replies.every(reply => getText(reply, 'Subtype') === 'Text');
  return isRestorable ? data : undefined;
}

function collectCalibration(result, pageNode, pageId) {
  const viewport = getDictionaries(pageNode, 'VP').pop();
  const data = viewport && readPrivateData(viewport, viewportDataSchema);
  if (data) {
    result.changes.push({...data.change, targetId: pageId});
    result.removedDictionaries.add(viewport);
  }
  return Boolean(data) || !viewport;
}

function collectPage(result, pageNode, pageId) {
  const isScaleKnown = collectCalibration(result, pageNode, pageId);
  let foreignCount = 0;
  for (const thread of readPageThreads(pageNode)) {
    const data = readRestorableMarkup(result, thread, isScaleKnown);
    const id =
      data?.markup.id ?? getForeignAnnotationId(pageId, foreignCount++);
    if (data) {
      result.markupsById.set(id, {...data.markup, pageId});
      result.removedDictionaries.add(thread.root);
    }
    if (data?.media) {
      result.mediaById.set(data.media.id, data.media);
    }
    collectAttachments(result, thread, id);
    collectReplies(result, thread, id, Boolean(data));
    collectStates(result, thread, id, Boolean(data));
    collectCustomValues(result, thread, id, Boolean(data));
  }
}

/** A column that another program has renamed or removed since is taken from the file instead. */
function isColumnChangeCurrent({targetId, value}, columnEntries) {
  const entry = columnEntries.find(({id}) => id === targetId);
  return (
    value.isDeleted ||
    (entry && isStoredFormOf(readColumnDefinition(entry).name, value.name))
  );
}

/**
 * Converts Keelmark's annotations back to records. `removedDictionaries` is the set of annotations
 * and viewports that the records replace; `mediaById` holds the bytes of their images and files.
 */
export function collectRecords(pdfDocument, pages) {
  const {catalog} = pdfDocument;
  const columnEntries = readColumnEntries(catalog);
  const catalogData = readPrivateData(catalog, catalogDataSchema);
  const result = {
    columnEntries,
    markupsById: new Map(),
    attachments: [],
    replies: [],
    changes: (catalogData?.columnChanges ?? []).filter(change =>
      isColumnChangeCurrent(change, columnEntries),
    ),
    mediaById: new Map(),
    removedDictionaries: new Set(),
  };
  pdfDocument
    .getPages()
    .forEach(({node}, index) => collectPage(result, node, pages[index].id));

  const {attachments, replies, changes, mediaById, removedDictionaries} =
    result;
  const markups = [...result.markupsById.values()];
  return {
    records: {markups, attachments, replies, changes},
    lastPunchNumber: markups.reduce(
      (last, markup) => Math.max(last, markup.properties.punchNumber ?? 0),
      catalogData?.lastPunchNumber ?? 0,
    ),
    mediaById,
    removedDictionaries,
  };
}
