const {PNG} = require('pngjs');

/** How strongly a pixel shows each colour, from 0 to 255. */
const WEIGHTS = {
  red: ([red, green]) => (red - green > 12 ? red - green : 0),
  black: ([red, green]) =>
    Math.abs(red - green) <= 12 && red < 243 ? 255 - red : 0,
};

/** Resolves the on-screen centre `[x, y]` of everything `color` within `radius` of a window point, or null. */
async function findColorCenter(page, color, [centerX, centerY], radius) {
  const left = Math.round(centerX - radius);
  const top = Math.round(centerY - radius);
  const clip = {x: left, y: top, width: 2 * radius, height: 2 * radius};
  const {data, width} = PNG.sync.read(await page.screenshot({clip}));
  let [total, sumX, sumY] = [0, 0, 0];
  for (let index = 0; index < data.length / 4; index++) {
    const weight = WEIGHTS[color]([data[index * 4], data[index * 4 + 1]]);
    total += weight;
    sumX += weight * ((index % width) + 0.5);
    sumY += weight * (Math.floor(index / width) + 0.5);
  }
  return total > 0 ? [left + sumX / total, top + sumY / total] : null;
}

module.exports = {findColorCenter};
