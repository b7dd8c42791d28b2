export const markupText = {
  typeNames: {
    pen: 'Pen',
    highlighter: 'Highlight',
    line: 'Line',
    arrow: 'Arrow',
    rectangle: 'Rectangle',
    ellipse: 'Ellipse',
    polyline: 'Polyline',
    polygon: 'Polygon',
    cloud: 'Cloud',
    text: 'Text',
    callout: 'Callout',
    note: 'Note',
    image: 'Image',
    media: 'Media',
    symbol: 'Symbol',
    stamp: 'Stamp',
    length: 'Length',
    polylength: 'Polyline length',
    area: 'Area',
    perimeter: 'Perimeter',
    radius: 'Radius',
    volume: 'Volume',
  },
  toolLabels: {
    eraser: 'Eraser',
    cloudWithNote: 'Cloud with note',
    polygonCloud: 'Polygon cloud',
  },
  symbolSetNames: {
    punch: 'Punch items',
    stamps: 'Review stamps',
    references: 'Drawing references',
    electrical: 'Electrical',
    mechanical: 'Mechanical and plumbing',
    fire: 'Fire protection',
    safety: 'Site safety',
  },
  stampPlaceholder: 'Name · Date',
  measurementProblems: {
    noScale: 'No scale',
    crossedOutline: 'No area: outline crosses itself',
    noDepth: 'No depth',
  },
  formatRadius: radius => `R ${radius}`,
};

const SVG_FEATURE_NAMES = {
  gradient: 'a gradient',
  pattern: 'a pattern fill',
  image: 'a photo',
  mask: 'a mask',
  clipPath: 'a clipping path',
  filter: 'a shadow or blur',
  marker: 'arrowhead markers',
  color: 'a color that Keelmark can’t read',
  transform: 'a CSS transform',
  selector: 'advanced style rules',
};

export const symbolErrorText = {
  notSvg: 'That file isn’t a readable SVG. Export it again as plain SVG.',
  svgNotUtf8: 'The text in that SVG can’t be read. Save it again as UTF-8.',
  svgTooLarge: 'That SVG is larger than 1 MB. Simplify it and try again.',
  unsafeSvg:
    'That SVG has a script or a link to another file, which a symbol can’t have. Export it again as plain SVG.',
  unsupportedSvg: ({feature}) =>
    `That SVG uses ${SVG_FEATURE_NAMES[feature] ?? `“${feature}”`}. Symbols are made of solid shapes and text: flatten it to paths and export it again.`,
  emptySymbol: 'There is nothing visible to make a symbol from.',
  symbolTooComplex:
    'That has too much detail for a symbol. Use fewer shapes and try again.',
  imageInSymbol:
    'A symbol can’t include an image. Leave the image out of the selection.',
};
