import {formatCount} from './format';

const UNIT_NAMES = {mm: 'millimetres', m: 'metres', in: 'inches', ft: 'feet'};

export const measureText = {
  calibrateFirst: 'Calibrate this page first',
  calibrateFirstDetail: 'Measurements need to know the sheet’s scale.',
  setScale: 'Set scale',
  scale: 'Scale',
  units: 'Units',
  panelTitle: 'Scale and units',
  noScale: 'This sheet has no scale',
  readOnlyScale: 'Someone who can mark up this document can set one.',
  scaleInUse: 'Scale in use',
  changeScale: label => `Scale ${label}. Change scale`,
  sheetSummary: (label, {width, height, unit}) =>
    `Sheet ${label} · ${width} × ${height} ${unit}`,
  start: 'Start',
  startMeasuring: 'Start measuring',
  scaleSet: (label, pageCount) =>
    `Scale set to ${label} on ${formatCount(pageCount, 'sheet')}`,

  calibrate: 'Calibrate',
  drawKnownLength: 'Draw a known length',
  drawInstruction:
    'Draw a line over a dimension you know. Longer is more accurate.',
  lineTooShort:
    'That line has no length. Draw it from one end of the dimension to the other.',
  knownLengthTitle: 'How long is that line?',
  realLength: 'Real length',
  knownLengthHint: 'Type the dimension as the drawing shows it',
  customScaleHint: 'A length on paper, and what it stands for',

  embeddedScales: 'Found in this PDF',
  severalScales:
    'This sheet has views at several scales. Choose the one you are measuring in.',
  assumedUnit: unit => `If it was drawn in ${UNIT_NAMES[unit]}`,
  conflictingScale: label => `The PDF says this view is at ${label}`,

  presets: 'Printed scale',
  presetGroups: {architectural: 'Arch.', engineering: 'Eng.', metric: 'Metric'},
  presetCaution: ({width, height, unit}) =>
    `A printed scale is right only if the sheet was issued at ${width} × ${height} ${unit}. Check it by measuring a printed dimension.`,
  customScale: 'Custom…',
  customScaleTitle: 'Custom scale',
  paperLength: 'On the sheet',
  scaleResult: label => `Scale: ${label}`,

  applyToOthers: 'Other sheets…',
  applyTitle: label => `Apply ${label}`,
  apply: 'Apply',
  replacedScales: count =>
    `This replaces a different scale on ${formatCount(count, 'other sheet')}.`,
  otherSizes: count =>
    `${formatCount(count, 'sheet is', 'sheets are')} a different size, so may be at another scale.`,

  unitOf: fieldLabel => `${fieldLabel}: unit`,
  lengthUnit: 'Lengths',
  precision: 'Round to',
  areaUnit: 'Areas',
  volumeUnit: 'Volumes',
  feetAndInches: 'ft-in',
  fraction: denominator => (denominator === 1 ? '1"' : `1/${denominator}"`),

  lengthExample: {
    imperial: 'For example: 12\' 6 1/2"',
    metric: 'For example: 3.5 m or 3500 mm',
  },
  parsedLength: text => `Read as ${text}`,
  lengthErrors: {
    empty: 'Enter a length.',
    notPositive: 'The length must be more than zero.',
    unreadable: 'That isn’t a length. Try 12\' 6 1/2" or 3.5 m.',
    tooManyInches: 'After feet, the inches must be less than 12.',
    tooLarge: 'That length is too large. Check the unit.',
  },

  measurement: 'Measurement',
  quantityNames: {
    length: 'Length',
    radius: 'Radius',
    volume: 'Volume',
    area: 'Area',
    perimeter: 'Perimeter',
  },
  depth: 'Depth',
  depthTitle: 'How deep is it?',
  areaSummary: area => `Area: ${area}`,
  setDepth: 'Set depth',
  changeDepth: 'Change depth',
  problemAdvice: {
    noScale: 'Set a scale to see this measurement.',
    crossedOutline:
      'The outline crosses itself, so it has no area. Move its points until the edges don’t cross or touch.',
    noDepth: 'Set a depth to see the volume.',
  },
};
