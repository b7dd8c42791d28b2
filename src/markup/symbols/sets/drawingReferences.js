import {createFill, createStroke, createText, traceCircle} from '../shapes';

const CALLOUT_FIELDS = {fields: {detail: '1', sheet: 'A101'}};

// Rotating a marker turns its pointer around the bubble, which stays readable.
const MARKER_BUBBLE = [
  createStroke(`${traceCircle(50, 50, 32)}M18 50H82`),
  createText('{detail}', 50, 36, 20, 40),
  createText('{sheet}', 50, 63, 16, 46),
].map(shape => ({...shape, isUpright: true}));

export const DRAWING_REFERENCES = [
  {
    id: 'revisionDelta',
    name: 'Revision delta',
    properties: {fields: {revision: '1'}},
    shapes: [
      createStroke('M50 10L96 90H4Z'),
      createText('{revision}', 50, 64, 36, 40),
    ],
  },
  {
    id: 'detailCallout',
    name: 'Detail callout',
    properties: CALLOUT_FIELDS,
    shapes: [
      createStroke(`${traceCircle(50, 50, 42)}M8 50H92`),
      createText('{detail}', 50, 31, 26, 54),
      createText('{sheet}', 50, 66, 20, 62),
    ],
  },
  {
    id: 'sectionMarker',
    name: 'Section marker',
    properties: CALLOUT_FIELDS,
    shapes: [
      createFill('M5 50L50 5L95 50H82A32 32 0 0 0 18 50Z'),
      ...MARKER_BUBBLE,
    ],
  },
  {
    id: 'elevationMarker',
    name: 'Elevation marker',
    properties: CALLOUT_FIELDS,
    shapes: [
      createFill('M27.4 27.4L50 4.7L72.6 27.4A32 32 0 0 0 27.4 27.4Z'),
      ...MARKER_BUBBLE,
    ],
  },
  {
    id: 'levelDatum',
    name: 'Level datum',
    shapes: [
      createStroke(`${traceCircle(50, 50, 28)}M8 50H92M50 8V92`),
      createFill('M50 50V22A28 28 0 0 1 78 50ZM50 50V78A28 28 0 0 1 22 50Z'),
    ],
  },
  {
    id: 'northArrow',
    name: 'North arrow',
    shapes: [
      createStroke(`${traceCircle(50, 60, 36)}M50 24L66 86L50 74L34 86Z`),
      createFill('M50 24V74L34 86Z'),
      createText('N', 50, 11, 20),
    ],
  },
  {
    id: 'gridBubble',
    name: 'Grid bubble',
    properties: {fields: {grid: 'A'}},
    shapes: [
      createStroke(`${traceCircle(50, 38, 34)}M50 72V100`),
      createText('{grid}', 50, 38, 36, 54),
    ],
  },
  {
    id: 'doorTag',
    name: 'Door tag',
    properties: {fields: {door: '101'}},
    shapes: [
      createStroke(traceCircle(50, 50, 36)),
      createText('{door}', 50, 50, 26, 60),
    ],
  },
  {
    id: 'windowTag',
    name: 'Window tag',
    properties: {fields: {window: 'W1'}},
    shapes: [
      createStroke('M4 50L26 24H74L96 50L74 76H26Z'),
      createText('{window}', 50, 50, 28, 66),
    ],
  },
  {
    id: 'wallType',
    name: 'Wall type',
    properties: {fields: {type: 'A1'}},
    shapes: [
      createStroke('M50 8L92 50L50 92L8 50Z'),
      createText('{type}', 50, 50, 26, 54),
    ],
  },
];
