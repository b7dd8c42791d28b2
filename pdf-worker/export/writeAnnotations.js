import {expandBounds} from 'markup/geometry/bounds';
import {getMarkupBounds, getPrimitives} from 'markup/markupTypes';
import {getDrawnStyle} from 'markup/style';
import {
  getForeignAnnotationId,
  readPageThreads,
} from '../annotations/annotationThreads';
import {PRIVATE_IMAGE_KEY, writePrivateData} from '../annotations/privateData';
import {roundGeometry} from '../drawing/operators';
import {createAnnotationEntries} from './annotationEntries';
import {
  ANNOTATION_FLAGS,
  createAnnotationWriter,
  createAppearance,
} from './annotationWriter';
import {writeViewport} from './measurementEntries';
import {registerEmbeddedFile, writeAttachment} from './writeAttachment';
import {listCustomChanges, writeColumnValues} from './writeColumns';
import {writeReply, writeStatus} from './writeReview';

// Keeps antialiased edges inside the appearance's clipping box.
const RECTANGLE_MARGIN = 1;

async function getFileRef(job, mediaId) {
  const {context, host, mediaById, fileRefsByMediaId} = job;
  if (!fileRefsByMediaId.has(mediaId)) {
    const media = mediaById[mediaId];
    await host.checkCancellation();
    const bytes = await host.readFile(media.path);
    fileRefsByMediaId.set(mediaId, registerEmbeddedFile(context, media, bytes));
  }
  return fileRefsByMediaId.get(mediaId);
}

/** A JPEG's image stream is the file itself. A PNG is decoded for PDF, so its file is stored too. */
async function getImageFileRef(job, mediaId) {
  return job.mediaById[mediaId].mimeType === 'image/jpeg'
    ? (await job.getImage(mediaId)).ref
    : getFileRef(job, mediaId);
}

async function writeMarkup(job, writer, markup, drawingContext, changes) {
  const rectangle = roundGeometry(
    expandBounds(getMarkupBounds(markup, drawingContext), RECTANGLE_MARGIN),
  );
  const resources = {};
  const contents = await job.painter.paintPrimitives(
    getPrimitives(markup, drawingContext),
    resources,
  );
  const style = getDrawnStyle(markup);
  const media = job.mediaById[markup.properties.mediaId];
  return writer.addAnnotation(
    markup,
    {
      ...createAnnotationEntries({markup, style, rectangle, ...drawingContext}),
      F:
        ANNOTATION_FLAGS.print |
        (markup.isLocked ? ANNOTATION_FLAGS.locked : 0),
      AP: createAppearance(job.context, rectangle, contents, resources),
      [PRIVATE_IMAGE_KEY]: media && (await getImageFileRef(job, media.id)),
    },
    {markup, changes, media: media && {id: media.id, name: media.name}},
  );
}

/** Writes the replies, status and attachments of `targetId` under the annotation that `getParent` returns. */
async function writeThread(job, writer, targetId, page, getParent) {
  const {records, mediaById} = job;
  for (const reply of records.listReplies(targetId)) {
    writeReply(writer, getParent(), reply);
  }
  const statusChange = records.findChange(targetId, 'status');
  if (statusChange) {
    writeStatus(writer, getParent(), statusChange);
  }
  const attachments = records.listAttachments(targetId);
  for (const [badgeIndex, attachment] of attachments.entries()) {
    const media = mediaById[attachment.mediaId];
    const fileRef = await getFileRef(job, media.id);
    writeAttachment(writer, getParent(), {
      attachment,
      media,
      fileRef,
      page,
      badgeIndex,
    });
  }
}

function getCustomChanges({records, columnEntries}, targetId) {
  return listCustomChanges(records.listChanges(targetId), columnEntries);
}

async function writeForeignThreads(job, writer, pdfPage, page) {
  for (const [index, thread] of readPageThreads(pdfPage.node).entries()) {
    const id = getForeignAnnotationId(page.id, index);
    const getParent = () => writer.referToThread(thread);
    const changes = getCustomChanges(job, id);
    if (changes.length > 0) {
      const {dictionary} = getParent();
      writeColumnValues(dictionary, changes, job.columnEntries);
      writePrivateData(dictionary, {changes});
      job.modifiedObjects.add(dictionary);
    }
    await writeThread(job, writer, id, page, getParent);
  }
}

/** Adds one page's records as annotations. `job` is what exportPdf.js prepares for the whole document. */
export async function writeAnnotations(job, pdfPage, page) {
  const writer = createAnnotationWriter(pdfPage, job.modifiedObjects);
  await writeForeignThreads(job, writer, pdfPage, page);

  const calibrationChange = job.records.findChange(page.id, 'calibration');
  if (calibrationChange) {
    writeViewport(pdfPage.node, page, calibrationChange);
    job.modifiedObjects.add(pdfPage.node);
  }

  const drawingContext = {page, calibration: calibrationChange?.value ?? null};
  for (const markup of job.records.listMarkups(page.id)) {
    const changes = getCustomChanges(job, markup.id);
    const parent = await writeMarkup(
      job,
      writer,
      markup,
      drawingContext,
      changes,
    );
    if (changes.length > 0) {
      writeColumnValues(parent.dictionary, changes, job.columnEntries);
    }
    await writeThread(job, writer, markup.id, page, () => parent);
  }
}
