import {
  createFill,
  createStroke,
  createText,
  traceCircle,
  traceRectangle,
} from '../shapes';

const RETURN_DUCT = `${traceRectangle(14, 14, 72, 72)}M14 86L86 14`;
const DUCT_WALLS = 'M4 44H96M4 84H96';
const PIPE_ENDS = 'M0 50H18M82 50H100';
const GATE_VALVE = `M18 30L82 70V30L18 70Z${PIPE_ENDS}`;

export const MECHANICAL = [
  {
    id: 'supplyDuct',
    name: 'Supply duct or diffuser',
    shapes: [createStroke(`${RETURN_DUCT}M14 14L86 86`)],
  },
  {
    id: 'returnDuct',
    name: 'Return duct or grille',
    shapes: [createStroke(RETURN_DUCT)],
  },
  {
    id: 'exhaustDuct',
    name: 'Exhaust duct or grille',
    shapes: [createStroke(`${RETURN_DUCT}M14 14L50 50`)],
  },
  {
    id: 'thermostat',
    name: 'Thermostat',
    shapes: [
      createStroke(traceCircle(50, 50, 30)),
      createText('T', 50, 50, 38),
    ],
  },
  {
    id: 'volumeDamper',
    name: 'Volume damper',
    shapes: [
      createStroke(`${DUCT_WALLS}M50 84V22H68`),
      createText('VD', 26, 22, 22),
    ],
  },
  {
    id: 'fireDamper',
    name: 'Fire damper',
    shapes: [
      createStroke(`${DUCT_WALLS}M50 84V32`),
      createFill('M39 14H61L50 32Z'),
      createText('FD', 81, 22, 22),
    ],
  },
  {id: 'gateValve', name: 'Gate valve', shapes: [createStroke(GATE_VALVE)]},
  {
    id: 'globeValve',
    name: 'Globe valve',
    shapes: [createStroke(GATE_VALVE), createFill(traceCircle(50, 50, 10))],
  },
  {
    id: 'ballValve',
    name: 'Ball valve',
    shapes: [
      createStroke(`M39 43L18 30V70L39 57M61 43L82 30V70L61 57${PIPE_ENDS}`),
      createStroke(traceCircle(50, 50, 13)),
    ],
  },
  {
    id: 'checkValve',
    name: 'Check valve',
    shapes: [
      createStroke('M26 70V30L74 70V30M0 50H26M74 50H100'),
      createFill(traceCircle(26, 30, 5)),
    ],
  },
  {
    id: 'floorDrain',
    name: 'Floor drain',
    shapes: [
      createStroke(traceRectangle(24, 10, 52, 52) + traceCircle(50, 36, 18)),
      createText('FD', 50, 82, 24),
    ],
  },
  {
    id: 'floorCleanout',
    name: 'Floor cleanout',
    shapes: [
      createStroke(traceCircle(50, 36, 24) + traceCircle(50, 36, 10)),
      createText('FCO', 50, 82, 24),
    ],
  },
  {
    id: 'hoseBibb',
    name: 'Hose bibb',
    shapes: [createStroke('M8 40H84M66 22V58'), createText('HB', 50, 80, 24)],
  },
];
