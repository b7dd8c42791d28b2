import {
  createFill,
  createStroke,
  createText,
  traceCircle,
  traceRectangle,
} from '../shapes';

const HEXAGON = createStroke('M12 50L31 17H69L88 50L69 83H31Z');

export const FIRE_PROTECTION = [
  {
    id: 'smokeDetector',
    name: 'Smoke detector',
    shapes: [HEXAGON, createText('S', 50, 50, 40)],
  },
  {
    id: 'heatDetector',
    name: 'Heat detector',
    shapes: [HEXAGON, createText('H', 50, 50, 40)],
  },
  {
    id: 'pullStation',
    name: 'Manual pull station',
    shapes: [
      createStroke(traceRectangle(22, 22, 56, 56)),
      createText('F', 50, 50, 40),
    ],
  },
  {
    id: 'hornStrobe',
    name: 'Horn and strobe',
    shapes: [
      createStroke(
        `${traceRectangle(26, 44, 48, 48)}M26 44L74 92M26 92L74 44M28 10H72L50 44Z`,
      ),
    ],
  },
  {
    id: 'alarmPanel',
    name: 'Fire alarm control panel',
    shapes: [
      createStroke(traceRectangle(4, 30, 92, 40)),
      createText('FACP', 50, 50, 26),
    ],
  },
  {
    id: 'uprightSprinkler',
    name: 'Upright sprinkler',
    shapes: [createStroke(`${traceCircle(50, 50, 18)}M4 50H32M68 50H96`)],
  },
  {
    id: 'pendentSprinkler',
    name: 'Pendent sprinkler',
    shapes: [createStroke('M4 50H96'), createFill(traceCircle(50, 50, 18))],
  },
  {
    id: 'extinguisher',
    name: 'ABC extinguisher',
    shapes: [
      createStroke('M50 12L92 85H8Z'),
      createFill(traceRectangle(39, 52, 22, 22)),
    ],
  },
  {
    id: 'departmentConnection',
    name: 'Fire department connection',
    shapes: [
      createStroke('M50 96V56M31 33L50 56L69 33'),
      createStroke(traceCircle(25, 25, 10) + traceCircle(75, 25, 10)),
    ],
  },
];
