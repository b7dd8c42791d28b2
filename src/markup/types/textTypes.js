import {convertToDisplay} from '../pageSpace';
import {drawTextBox, getTextBoxFrame, layoutTextBox} from '../text/textBox';
import {addRotation, rotateGeometry, withProperties} from '../transform';
import {isTap} from './boxTypes';
import {
  createResizeHandle,
  createRotateHandle,
  getVertexHandles,
  moveVertexHandle,
} from './handles';
import {drawOpenLine} from './lineEnds';
import {
  calculateLeader,
  createAdjacentNoteProperties,
  createNoteProperties,
  getNoteHandles,
  isNoteHandle,
  layoutNoteBox,
  moveNoteHandle,
  resizeTextBox,
} from './noteBox';
import {FILL_OPTIONS, FONT_OPTIONS} from './styleOptions';

const TEXT_OPTIONS = [
  'color',
  ...FONT_OPTIONS,
  ...FILL_OPTIONS,
  'hasBorder',
  'width',
  'opacity',
];

function layoutText(markup) {
  return layoutTextBox(
    markup,
    markup.geometry,
    markup.properties.rotation ?? 0,
  );
}

/** The geometry is the box's top left corner. */
export const textType = {
  gesture: 'tap',
  minPointCount: 1,
  maxPointCount: 1,
  styleOptions: TEXT_OPTIONS,
  create: (points, template, {page}) => ({
    geometry: points.slice(0, 2),
    properties: {rotation: page.rotation},
  }),
  draw: (markup, style) => drawTextBox(layoutText(markup), style),
  getTextFrame: layoutText,
  getFrame: markup => getTextBoxFrame(layoutText(markup)),
  getHandles(markup, context) {
    const frame = getTextBoxFrame(layoutText(markup));
    return [
      createResizeHandle(frame, [-1, 0]),
      createResizeHandle(frame, [1, 0]),
      createRotateHandle(frame, context),
    ];
  },
  moveHandle(markup, {values: [sideX]}, point) {
    const box = layoutText(markup);
    const {position, boxWidth} = resizeTextBox(markup, box, sideX, point);
    return withProperties({...markup, geometry: position}, {boxWidth});
  },
  rotate: (markup, degrees, center) =>
    addRotation(rotateGeometry(markup, degrees, center), degrees),
};

/** The geometry is the leader's tip. */
export const calloutType = {
  gesture: 'drag',
  minPointCount: 1,
  maxPointCount: 1,
  styleOptions: [...TEXT_OPTIONS, 'endStyle'],
  create(points, template, context) {
    const {page} = context;
    const tip = points.slice(0, 2);
    const end = points.slice(-2);
    const isLeftward =
      convertToDisplay(page, ...end)[0] < convertToDisplay(page, ...tip)[0];
    return {
      geometry: tip,
      properties: isTap(points, context)
        ? createAdjacentNoteProperties(template, tip, page)
        : createNoteProperties(template, end, isLeftward, page),
    };
  },
  draw(markup, style) {
    const box = layoutNoteBox(markup);
    const leader = calculateLeader(box, markup.geometry);
    const leaderStyle = {
      ...style,
      startStyle: style.endStyle,
      endStyle: 'none',
    };
    return [
      ...(leader ? drawOpenLine(leader, leaderStyle) : []),
      ...drawTextBox(box, style),
    ];
  },
  getTextFrame: layoutNoteBox,
  getFrame: markup => getTextBoxFrame(layoutNoteBox(markup)),
  getHandles: markup => [
    ...getVertexHandles(markup.geometry),
    ...getNoteHandles(layoutNoteBox(markup)),
  ],
  moveHandle: (markup, handle, point) =>
    isNoteHandle(handle)
      ? moveNoteHandle(markup, handle, point)
      : moveVertexHandle(markup, handle, point),
  rotate: rotateGeometry,
};
