import {createText} from '../annotations/pdfValues';
import {formatMatrix} from '../drawing/operators';
import {getBounds} from '../pdfLib/readObjects';
import {convertBoundsToDisplay, getUserMatrix} from 'markup/pageSpace';
import {transformBounds} from 'markup/geometry/bounds';
import {multiplyMatrices} from 'markup/geometry/matrix';
import {createAppearance} from './annotationWriter';

const BADGE_SIZE = 16;
const BADGES_PER_ROW = 5;

// A white paper clip on a dark square, 16 units wide, y down.
const BADGE_OPERATORS = [
  '0.086 0.125 0.169 rg 1 1 14 14 re f 1 G 1 w 1 J 1 j',
  '10.75 5.5 m 10.75 10.5 l 10.75 14 5.25 14 5.25 10.5 c 5.25 5 l',
  '5.25 2.5 9 2.5 9 5 c 9 10 l 9 11.3 7.1 11.3 7.1 10 c 7.1 5.8 l S',
].join('\n');

/** Badges fill rows to the right of the parent, as the page is displayed. */
function getBadgeMatrix(parent, page, badgeIndex) {
  const bounds = getBounds(parent.dictionary, 'Rect') ?? page.box;
  const [, top, right] = convertBoundsToDisplay(page, bounds);
  const x = right + (badgeIndex % BADGES_PER_ROW) * BADGE_SIZE;
  const y = top + Math.floor(badgeIndex / BADGES_PER_ROW) * BADGE_SIZE;
  return multiplyMatrices([1, 0, 0, 1, x, y], getUserMatrix(page));
}

/** A photo or video may have been converted, so its name takes the extension of the stored file. */
function getFileName({name, kind}, {path}) {
  const extension = /\.\w+$/;
  return kind === 'file'
    ? name
    : name.replace(extension, '') + path.match(extension)[0];
}

/** Registers the file without compression: photos and videos are compressed already. */
export function registerEmbeddedFile(context, media, bytes) {
  return context.register(
    context.stream(bytes, {
      Type: 'EmbeddedFile',
      Subtype: media.mimeType ?? undefined,
      Params: {Size: bytes.length},
    }),
  );
}

/** Adds a FileAttachment annotation to the parent's group. Its badge shows on screen and is not printed. */
export function writeAttachment(
  writer,
  parent,
  {attachment, media, fileRef, page, badgeIndex},
) {
  const name = getFileName(attachment, media);
  const matrix = getBadgeMatrix(parent, page, badgeIndex);
  const rectangle = transformBounds(matrix, [0, 0, BADGE_SIZE, BADGE_SIZE]);
  writer.addAnnotation(
    attachment,
    {
      Subtype: 'FileAttachment',
      Name: 'Paperclip',
      Rect: rectangle,
      IRT: parent.ref,
      RT: 'Group',
      Contents: createText(attachment.caption || name),
      FS: {
        Type: 'Filespec',
        F: createText(name),
        UF: createText(name),
        EF: {F: fileRef},
      },
      AP: createAppearance(
        parent.dictionary.context,
        rectangle,
        `${formatMatrix(matrix)} cm\n${BADGE_OPERATORS}`,
        {},
      ),
    },
    {attachment, media: {id: media.id, name}},
  );
}
