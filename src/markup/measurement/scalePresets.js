// `ratio` is real length divided by paper length.
import {INCHES_PER_FOOT} from './units';

const FEET_AND_INCHES = {unit: 'ft', isFractional: true};

const ARCHITECTURAL_RATIOS = [
  ['1/32', 384],
  ['1/16', 192],
  ['3/32', 128],
  ['1/8', 96],
  ['3/16', 64],
  ['1/4', 48],
  ['3/8', 32],
  ['1/2', 24],
  ['3/4', 16],
  ['1', 12],
  ['1 1/2', 8],
  ['3', 4],
  ['6', 2],
  ['12', 1],
];
const ENGINEERING_FEET = [10, 20, 30, 40, 50, 60, 100, 200];
const METRIC_RATIOS = [
  1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1000, 1250, 2000, 2500, 5000,
];

export const SCALE_PRESETS = {
  architectural: ARCHITECTURAL_RATIOS.map(([inches, ratio]) => ({
    label: `${inches}" = 1'-0"`,
    ratio,
    ...FEET_AND_INCHES,
  })),
  engineering: ENGINEERING_FEET.map(feet => ({
    label: `1" = ${feet}'`,
    ratio: feet * INCHES_PER_FOOT,
    ...FEET_AND_INCHES,
  })),
  metric: METRIC_RATIOS.map(ratio => ({
    label: `1:${ratio}`,
    ratio,
    unit: 'm',
    isFractional: false,
  })),
};
