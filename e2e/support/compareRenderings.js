// Renderers disagree below the size of a pixel: Poppler snaps strokes to its grid, and Chromium
// snaps baselines and image edges. Both images are therefore rendered finer than they are compared,
// and then low-pass filtered. That keeps the amount, colour and position of the ink.

const PIXELS_PER_POINT = 2;
const BLUR_SIGMA_POINTS = 0.75;
const TILE_POINTS = 100;

// Of 255. Equal drawings differ by up to 23, and an offset of one point by 45 in the faintest markup.
const MAX_CHANNEL_DIFFERENCE = 30;

/** Resolves `{data, info}`: the filtered RGB pixels of a sharp `image` that shows `size` points. */
export function filterRendering(image, size) {
  return image
    .removeAlpha()
    .resize(size.width * PIXELS_PER_POINT, size.height * PIXELS_PER_POINT, {
      kernel: 'linear',
    })
    .blur({
      sigma: BLUR_SIGMA_POINTS * PIXELS_PER_POINT,
      precision: 'float',
      minAmplitude: 0.01,
    })
    .raw()
    .toBuffer({resolveWithObject: true});
}

/** Returns the largest difference in each tile where two filtered renderings differ, by the tile's "left,top" in points. */
export function findDifferences({data, info}, other) {
  const getTileStart = pixel =>
    Math.floor(pixel / PIXELS_PER_POINT / TILE_POINTS) * TILE_POINTS;
  const differenceByTile = {};
  for (let offset = 0; offset < data.length; offset++) {
    const difference = Math.abs(data[offset] - other.data[offset]);
    if (difference > MAX_CHANNEL_DIFFERENCE) {
      const pixelIndex = Math.floor(offset / info.channels);
      const tile = [pixelIndex % info.width, pixelIndex / info.width]
        .map(getTileStart)
        .join();
      differenceByTile[tile] = Math.max(
        differenceByTile[tile] ?? 0,
        difference,
      );
    }
  }
  return differenceByTile;
}
