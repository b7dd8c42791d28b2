import {markupText} from 'localization/markup';
import {WHITE} from '../style';
import {drawSymbol} from '../symbols/drawSymbol';
import {createStroke, createText} from '../symbols/shapes';
import {createFixedAspectBehavior} from './fixedAspectBehavior';

export const STAMP_WIDTH = 216;
const STAMP_HEIGHT = 72;
const MAX_TEXT_WIDTH = 200;
const MILLISECONDS_PER_MINUTE = 60_000;

const BORDER = {
  ...createStroke(
    'M7 1H209a6 6 0 0 1 6 6V65a6 6 0 0 1-6 6H7a6 6 0 0 1-6-6V7a6 6 0 0 1 6-6Z',
  ),
  strokeWidth: 2,
  fill: WHITE,
  fillOpacity: 0.85,
};

const behavior = createFixedAspectBehavior({
  getAspectRatio: () => STAMP_WIDTH / STAMP_HEIGHT,
  canRotate: true,
});

/** The author and date come from the record, so a copy never carries someone else's approval. */
function formatSignature({
  authorName,
  importedAuthorName,
  createdAt,
  properties,
}) {
  if (createdAt === undefined) {
    return markupText.stampPlaceholder;
  }
  const offset = (properties.timezoneOffset ?? 0) * MILLISECONDS_PER_MINUTE;
  const date = new Date(createdAt - offset).toISOString().slice(0, 10);
  return `${importedAuthorName ?? authorName} · ${date}`;
}

function createLine(text, y, fontSize, isBold) {
  const shape = createText(text, STAMP_WIDTH / 2, y, fontSize, MAX_TEXT_WIDTH);
  return {...shape, isBold, rotation: 0};
}

export const stampType = {
  ...behavior,
  styleOptions: ['color', 'size', 'opacity'],
  hasRequiredProperties: ({title}) => title !== undefined,
  create(points, template, context) {
    const {geometry, properties} = behavior.create(points, template, context);
    // Every reader sees the date that it was where the stamp was placed.
    const timezoneOffset = new Date().getTimezoneOffset();
    return {geometry, properties: {...properties, timezoneOffset}};
  },
  draw(markup, style) {
    const shapes = [
      BORDER,
      createLine(markup.properties.title.toUpperCase(), 26, 20, true),
      createLine(formatSignature(markup), 54, 10, false),
    ];
    return drawSymbol(
      {width: STAMP_WIDTH, height: STAMP_HEIGHT, shapes},
      behavior.getFrame(markup),
      style,
      markup.properties,
    );
  },
};
