import {
  createFill,
  createStroke,
  createText,
  traceCircle,
  traceRectangle,
} from '../shapes';

const DUPLEX = `${traceCircle(50, 45, 26)}M41 21V96M59 21V96`;
const OUTLET = 'M18 30H82L50 86Z';

export const ELECTRICAL = [
  {
    id: 'duplexReceptacle',
    name: 'Duplex receptacle',
    shapes: [createStroke(DUPLEX)],
  },
  {
    id: 'quadruplexReceptacle',
    name: 'Quadruplex receptacle',
    shapes: [createStroke(`${DUPLEX}M16 36H84M16 54H84`)],
  },
  {
    id: 'gfciReceptacle',
    name: 'GFCI receptacle',
    shapes: [
      createStroke(`${traceCircle(50, 52, 24)}M42 30V96M58 30V96`),
      createText('GFCI', 50, 13, 20),
    ],
  },
  {
    id: 'singlePoleSwitch',
    name: 'Single-pole switch',
    shapes: [
      createStroke('M50 10V96'),
      {...createText('S', 50, 48, 70), isBold: false},
    ],
  },
  {
    id: 'threeWaySwitch',
    name: 'Three-way switch',
    shapes: [
      createStroke('M42 10V96'),
      {...createText('S', 42, 48, 70), isBold: false},
      createText('3', 80, 74, 34),
    ],
  },
  {
    id: 'junctionBox',
    name: 'Junction box',
    shapes: [
      createStroke(traceCircle(50, 50, 30)),
      createText('J', 50, 50, 38),
    ],
  },
  {
    id: 'ceilingLight',
    name: 'Ceiling light',
    shapes: [
      createStroke(
        `${traceCircle(50, 50, 24)}M50 8V26M50 74V92M8 50H26M74 50H92`,
      ),
    ],
  },
  {
    id: 'linearLuminaire',
    name: 'Linear luminaire 2 × 4',
    shapes: [
      createStroke(traceRectangle(6, 28, 88, 44) + traceCircle(50, 50, 9)),
    ],
  },
  {
    id: 'exitSign',
    name: 'Exit sign',
    shapes: [
      createStroke(
        `${traceCircle(50, 50, 32)}M27.4 27.4L72.6 72.6M27.4 72.6L72.6 27.4`,
      ),
      createFill('M50 50L27.4 27.4A32 32 0 0 1 72.6 27.4Z'),
      createFill('M50 50L72.6 72.6A32 32 0 0 1 27.4 72.6Z'),
    ],
  },
  {
    id: 'panelboard',
    name: 'Panelboard',
    properties: {fields: {panel: 'LP-1'}},
    shapes: [
      createFill(traceRectangle(8, 56, 84, 24)),
      createText('{panel}', 50, 34, 26),
    ],
  },
  {
    id: 'disconnectSwitch',
    name: 'Disconnect switch',
    shapes: [createStroke(`${traceRectangle(14, 28, 48, 48)}M62 52H88V30`)],
  },
  {id: 'dataOutlet', name: 'Data outlet', shapes: [createStroke(OUTLET)]},
  {
    id: 'telephoneOutlet',
    name: 'Telephone outlet',
    shapes: [createFill(OUTLET)],
  },
];
