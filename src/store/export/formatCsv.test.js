import fc from 'fast-check';
import {parse} from 'papaparse';
import {PROPERTY_OPTIONS} from '../../../test/markupFixtures';
import {formatCsv} from './formatCsv';

const COMMENT_COLUMN = {
  id: 'comment',
  label: 'Comment',
  getText: row => row.markup.comment,
};

function formatCell(comment) {
  return parse(formatCsv([{markup: {comment}}], [COMMENT_COLUMN]), {
    delimiter: ',',
    newline: '\r\n',
  }).data[1][0];
}

test('starts with a byte order mark and ends lines with CRLF, as Excel expects', () => {
  expect(formatCsv([{markup: {comment: '5 m²'}}], [COMMENT_COLUMN])).toBe(
    '\ufeffComment\r\n5 m²\r\n',
  );
});

test.each(['=1+1', '+1 555 0100', '- patch\n- paint', '@SUM(A1)', '-2+3'])(
  '%j stays text',
  comment => {
    expect(formatCell(comment)).toBe(`'${comment}`);
  },
);

test('a measurement without a comment has its value in the Comment column', () => {
  const row = {markup: {comment: ''}, measurementText: '50.00 m²'};

  expect(formatCsv([row], [COMMENT_COLUMN])).toContain('50.00 m²');
});

test.each(['-12.5', '-12,5', '-1,250.50', '-$40', '-5%'])(
  'the negative number %s stays a number',
  text => {
    expect(formatCell(text)).toBe(text);
  },
);

test('a date is absolute', () => {
  const rows = [{markup: {createdAt: new Date(2027, 0, 8, 14, 2).getTime()}}];
  const columns = [{id: 'date', label: 'Date', getText: () => 'Today 14:02'}];

  expect(formatCsv(rows, columns)).toContain('2027-01-08 14:02');
});

test('quotes, commas and line breaks are read back unchanged', () => {
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom('"', ',', '\n', '\r\n', ' ', 'é')}),
      text => {
        expect(formatCell(`a${text}`)).toBe(`a${text}`);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
