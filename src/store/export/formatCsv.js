import {unparse} from 'papaparse';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's default pattern misses text with a line break, and would turn a negative number into text.
const FORMULA_START = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** `columns` is `[{label, getText(row)}]`. */
export function formatCsv(rows, columns) {
  const table = [
    columns.map(column => column.label),
    ...rows.map(row => columns.map(column => column.getText(row))),
  ];
  return `${BYTE_ORDER_MARK}${unparse(table, {escapeFormulae: FORMULA_START})}\r\n`;
}
