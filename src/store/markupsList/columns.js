import {getNaturalSortKey} from 'localization/collation';
import {formatDateTime} from 'localization/format';
import {markupText} from 'localization/markup';
import {listText} from 'localization/markupsList';
import {reviewText} from 'localization/review';
import {STATUSES} from 'markup/review';
import {getCustomField} from './customColumns';
import {getMeasurementSortKey} from './measurementSortKey';
import {memoizeByRow} from './memoizeByRow';
import {parseNumber} from './parseNumber';

// The start of a long comment decides its order, and keeps the cost of a sort bounded.
const MAX_SORTED_LENGTH = 100;

const getTextSortKey = text =>
  getNaturalSortKey(text.slice(0, MAX_SORTED_LENGTH)) || null;

/** A column is `{id, label, getText(row), getSortKey(row), isOptional}`. A null sort key is an empty cell. */
function createColumn({id, getText, ...fields}) {
  return {
    id,
    label: listText.columnLabels[id],
    getText,
    getSortKey: memoizeByRow(row => getTextSortKey(getText(row))),
    isOptional: false,
    ...fields,
  };
}

export const BUILT_IN_COLUMNS = [
  {id: 'type', getText: row => markupText.typeNames[row.markup.type]},
  {id: 'subject', getText: row => row.title},
  {id: 'comment', getText: row => row.markup.comment},
  {id: 'author', getText: row => row.authorName},
  {
    id: 'date',
    getText: ({markup}) =>
      markup.createdAt ? formatDateTime(markup.createdAt) : '',
    getSortKey: row => row.markup.createdAt ?? null,
  },
  {
    id: 'status',
    getText: row => reviewText.statusNames[row.status.value],
    getSortKey: row => STATUSES.indexOf(row.status.value),
  },
  {
    id: 'page',
    getText: row => row.page.label,
    getSortKey: row => row.pageIndex,
  },
  {
    id: 'measurement',
    getText: row => row.measurementText,
    getSortKey: getMeasurementSortKey,
    isOptional: true,
  },
  {
    id: 'attachments',
    getText: row => String(row.attachmentCount),
    getSortKey: row => row.attachmentCount,
    isOptional: true,
  },
  {
    id: 'replies',
    getText: row => String(row.replies.length),
    getSortKey: row => row.replies.length,
    isOptional: true,
  },
].map(createColumn);

export function createCustomColumn(definition) {
  const getText = row => row.customValues[definition.id];
  return createColumn({
    id: getCustomField(definition.id),
    label: definition.name,
    definition,
    getText,
    ...(definition.kind === 'number' && {
      getSortKey: row => parseNumber(getText(row)),
    }),
  });
}
