import {degrees, grayscale} from 'pdf-lib';

export const INK = 0.1;
export const HALFTONE = 0.6;
export const WHITE = 1;

const ARC_STEP_DEGREES = 6;
const TEXT_OFFSETS = {left: 0, center: 0.5, right: 1};
const CAP_HEIGHT_RATIO = 0.72;

/**
 * Returns drawing functions for a pdf-lib page, with y down. Coordinates are in model units, which `scale` converts to
 * points; line widths and text sizes are always in points. `stroke` and `fill` are grey levels, or null for none.
 */
export function createCanvas(
  sheet,
  {originX = 0, originY = 0, scale = 1} = {},
) {
  const {page, fonts, links} = sheet;
  const convertX = x => originX + x * scale;
  const convertY = y => page.getHeight() - originY - y * scale;

  function createPaint({stroke = INK, fill = null, width = 0.6, dash} = {}) {
    return {
      ...(stroke !== null && {
        borderColor: grayscale(stroke),
        borderWidth: width,
        borderDashArray: dash,
      }),
      ...(fill !== null && {color: grayscale(fill)}),
    };
  }

  function drawPath(coordinates, suffix, style) {
    const points = coordinates.map(value => (value * scale).toFixed(2));
    page.drawSvgPath(`M${points.join(' ')}${suffix}`, {
      x: convertX(0),
      y: convertY(0),
      ...createPaint(style),
    });
  }

  const drawLine = (coordinates, style) => drawPath(coordinates, '', style);
  const drawPolygon = (coordinates, style) => drawPath(coordinates, 'Z', style);

  function drawRectangle(x, y, width, height, style) {
    drawPolygon(
      [x, y, x + width, y, x + width, y + height, x, y + height],
      style,
    );
  }

  function drawEllipse(x, y, radiusX, radiusY, style) {
    page.drawEllipse({
      x: convertX(x),
      y: convertY(y),
      xScale: radiusX * scale,
      yScale: radiusY * scale,
      ...createPaint(style),
    });
  }

  function drawArc(x, y, radius, startDegrees, endDegrees, style) {
    const sweep = endDegrees - startDegrees;
    const stepCount = Math.ceil(Math.abs(sweep) / ARC_STEP_DEGREES);
    const coordinates = Array.from({length: stepCount + 1}, (_, step) => {
      const angle =
        ((startDegrees + (sweep * step) / stepCount) * Math.PI) / 180;
      return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
    });
    drawLine(coordinates.flat(), style);
  }

  /** `y` is the vertical centre of the capitals. Vertical text reads upward. */
  function drawText(text, x, y, options = {}) {
    const {
      size = 9,
      align = 'center',
      isBold,
      isVertical,
      shade = INK,
    } = options;
    const font = isBold ? fonts.bold : fonts.regular;
    const advance = font.widthOfTextAtSize(text, size) * TEXT_OFFSETS[align];
    const descent = (size * CAP_HEIGHT_RATIO) / 2;
    page.drawText(text, {
      x: convertX(x) + (isVertical ? descent : -advance),
      y: convertY(y) - (isVertical ? advance : descent),
      rotate: degrees(isVertical ? 90 : 0),
      color: grayscale(shade),
      font,
      size,
    });
  }

  function addLink(sheetNumber, x, y, width, height) {
    links.push({
      sheetNumber,
      rectangle: [
        convertX(x),
        convertY(y + height),
        convertX(x + width),
        convertY(y),
      ],
    });
  }

  return {
    /** The size of one point in model units. */
    point: 1 / scale,
    drawLine,
    drawPolygon,
    drawRectangle,
    drawEllipse,
    drawCircle: (x, y, radius, style) =>
      drawEllipse(x, y, radius, radius, style),
    drawArc,
    drawText,
    addLink,
  };
}
