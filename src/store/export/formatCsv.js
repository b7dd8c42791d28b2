import {format} from 'date-fns/format';
import {unparse} from 'papaparse';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's default pattern misses text with a line break, and would turn a negative number into text.
const FORMULA_START =
  /^(?!-[$€£¥]?[.,]?\d[\d., \u00a0\u202f]*[$€£¥%]?$)[=+\-@\t\r]/;

function getCellText(column, row) {
  const {comment, createdAt} = row.markup;
  // The list shows "Today 9:41". Excel reads the ISO order as a date in every locale.
  if (column.id === 'date' && createdAt) {
    return format(createdAt, 'yyyy-MM-dd HH:mm');
  }
  // As in the list, a measurement without a comment shows its value there.
  if (column.id === 'comment' && comment === '') {
    return row.measurementText;
  }
  return column.getText(row);
}

/** `rows` and `columns` are those of store/markupsList. */
export function formatCsv(rows, columns) {
  const table = [
    columns.map(column => column.label),
    ...rows.map(row => columns.map(column => getCellText(column, row))),
  ];
  return `${BYTE_ORDER_MARK}${unparse(table, {escapeFormulae: FORMULA_START})}\r\n`;
}
