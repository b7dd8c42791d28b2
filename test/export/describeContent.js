import {createHash} from 'node:crypto';
import {selectCustomColumns} from 'store/markupsList/customColumns';
import {selectRows} from 'store/markupsList/rows';
import {selectAttachments, selectMedia} from 'store/media/selectors';
import {selectNextPunchNumber} from 'store/records/selectors';

/** Resolves everything that a user can see of a document's markups, without the ids that an import assigns. */
export async function describeContent({store, readBytes}, document) {
  const state = store.getState();

  async function hashMedia(mediaId) {
    const bytes = await readBytes(selectMedia(state, mediaId).path);
    return createHash('sha256').update(bytes).digest('hex');
  }

  async function describeAttachment({markupId, mediaId, ...attachment}) {
    return {...attachment, hash: await hashMedia(mediaId)};
  }

  async function describeRow(row) {
    const {id, pageId, replies, properties = {}, ...markup} = row.markup;
    const {mediaId} = properties;
    return {
      ...markup,
      id: markup.isForeign ? null : id,
      properties: {
        ...properties,
        mediaId: mediaId && (await hashMedia(mediaId)),
      },
      pageIndex: row.pageIndex,
      calibration: row.calibration,
      status: row.status,
      customValues: row.customValues,
      replies: row.replies.map(({authorName, text, createdAt}) => ({
        authorName,
        text,
        createdAt,
      })),
      attachments: await Promise.all(
        selectAttachments(state, document.id, id).map(describeAttachment),
      ),
    };
  }

  const rows = await Promise.all(
    selectRows(state, document.id).map(describeRow),
  );
  return {
    rows: rows.sort(
      (first, second) => (first.zIndex ?? 0) - (second.zIndex ?? 0),
    ),
    columns: selectCustomColumns(state, document.id),
    nextPunchNumber: selectNextPunchNumber(state, document.id),
  };
}
