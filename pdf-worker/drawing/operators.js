// Content stream operators are built as strings: pdf-lib's operator objects are several times slower.
import {COORDINATE_COUNTS} from 'markup/geometry/path';

const COORDINATE_PRECISION = 1e3;
const MATRIX_PRECISION = 1e6;

const PATH_OPERATORS = {M: 'm', L: 'l', C: 'c', Z: 'h'};

export function roundCoordinate(value) {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

/** For an annotation's own entries. Acrobat saves six significant digits, so it would alter a third decimal. */
export function roundGeometry(coordinates) {
  return coordinates.map(value => Math.round(value * 100) / 100);
}

export function formatNumbers(numbers) {
  return numbers.map(roundCoordinate).join(' ');
}

export function formatMatrix(matrix) {
  return matrix
    .map(value => Math.round(value * MATRIX_PRECISION) / MATRIX_PRECISION)
    .join(' ');
}

/** Converts '#RRGGBB' to three components from 0 to 1. */
export function parseHexColor(color) {
  return [1, 3, 5].map(start =>
    roundCoordinate(parseInt(color.slice(start, start + 2), 16) / 255),
  );
}

export function formatColor(color) {
  return parseHexColor(color).join(' ');
}

export function formatPathOperators({commands, coordinates}) {
  let text = '';
  let index = 0;
  for (const command of commands) {
    const end = index + COORDINATE_COUNTS[command];
    while (index < end) {
      text += `${roundCoordinate(coordinates[index++])} `;
    }
    text += `${PATH_OPERATORS[command]}\n`;
  }
  return text;
}

export function getPaintOperator({stroke, fill, fillRule}) {
  if (!fill) {
    return stroke ? 'S' : 'n';
  }
  return `${stroke ? 'B' : 'f'}${fillRule === 'evenodd' ? '*' : ''}`;
}

/** Shows shaped glyphs at their positions. TJ adjustments are in glyph units and move left when positive. */
export function formatGlyphs(glyphs, pointsPerGlyphUnit) {
  let text = '0 Ts [';
  let rise = 0;
  for (const {hexCode, width, xAdvance, xOffset, yOffset} of glyphs) {
    if (yOffset !== rise) {
      rise = yOffset;
      text += `] TJ ${roundCoordinate(rise * pointsPerGlyphUnit)} Ts [`;
    }
    text += `${-xOffset || ''}<${hexCode}>${width + xOffset - xAdvance || ''} `;
  }
  return `${text}] TJ`;
}
