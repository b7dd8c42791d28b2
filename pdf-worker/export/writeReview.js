import {exportText} from 'localization/export';
import {createText} from '../annotations/pdfValues';
import {
  REVIEW_STATE_MODEL,
  STATES_BY_STATUS,
} from '../annotations/reviewStates';
import {getBounds} from '../pdfLib/readObjects';
import {ANNOTATION_FLAGS, createAppearance} from './annotationWriter';

const {hidden, print, noZoom, noRotate} = ANNOTATION_FLAGS;
const REPLY_FLAGS = print | noZoom | noRotate;
const NOTE_SIZE = 20;

function createThreadEntries(parent, contents) {
  const [left, , , top] = getBounds(parent.dictionary, 'Rect') ?? [0, 0, 0, 0];
  const rectangle = [left, top - NOTE_SIZE, left + NOTE_SIZE, top];
  return {
    Subtype: 'Text',
    Rect: rectangle,
    IRT: parent.ref,
    Contents: createText(contents),
    // Without an empty appearance, a viewer that ignores /IRT draws a note icon over the markup.
    AP: createAppearance(parent.dictionary.context, rectangle, '', {}),
  };
}

export function writeReply(writer, parent, reply) {
  writer.addAnnotation(
    reply,
    {...createThreadEntries(parent, reply.text), F: REPLY_FLAGS},
    {reply},
  );
}

export function writeStatus(writer, parent, change) {
  const state = STATES_BY_STATUS[change.value];
  const contents = exportText.statusSetBy(state, change.authorName);
  writer.addAnnotation(
    change,
    {
      ...createThreadEntries(parent, contents),
      F: REPLY_FLAGS | hidden,
      StateModel: createText(REVIEW_STATE_MODEL),
      State: createText(state),
    },
    {change},
  );
}
