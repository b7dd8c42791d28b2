export const TILE_PIXELS = 1024;
/** Level 0 is one tile for the whole sheet, and each further level doubles the resolution. */
export const TILE_LEVEL_COUNT = 4;

const TILE_SUFFIX_PATTERN = /-tile-\d+-\d+-\d+$/;

/** Pixels per point of a `level`, for a sheet of `{width, height}` points as displayed. */
export function getLevelScale({width, height}, level) {
  return (TILE_PIXELS * 2 ** level) / Math.max(width, height);
}

/** Lists `{level, column, row, pixelWidth, pixelHeight, region}`, with `region` in display points. */
export function listTiles(size, level) {
  const scale = getLevelScale(size, level);
  const sheetWidth = Math.round(size.width * scale);
  const sheetHeight = Math.round(size.height * scale);
  const tiles = [];
  for (let top = 0; top < sheetHeight; top += TILE_PIXELS) {
    for (let left = 0; left < sheetWidth; left += TILE_PIXELS) {
      const pixelWidth = Math.min(TILE_PIXELS, sheetWidth - left);
      const pixelHeight = Math.min(TILE_PIXELS, sheetHeight - top);
      tiles.push({
        level,
        column: left / TILE_PIXELS,
        row: top / TILE_PIXELS,
        pixelWidth,
        pixelHeight,
        region: [left, top, left + pixelWidth, top + pixelHeight].map(
          pixels => pixels / scale,
        ),
      });
    }
  }
  return tiles;
}

export function getTileMediaId(pdfMediaId, {level, column, row}) {
  return `${pdfMediaId}-tile-${level}-${column}-${row}`;
}

/** Returns the id of the PDF that a tile shows, and any other `mediaId` unchanged. */
export function getSourceMediaId(mediaId) {
  return mediaId.replace(TILE_SUFFIX_PATTERN, '');
}
