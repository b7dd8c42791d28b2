import {PDFDocument} from 'pdf-lib';
import {
  changeLengthUnit,
  createLineCalibration,
  createRatioCalibration,
} from 'markup/measurement/calibration';
import {listEmbeddedScales} from 'markup/measurement/embeddedScales';
import {measureMarkup} from 'markup/measurement/measure';
import {findUnitByName} from 'markup/measurement/parseLength';
import {SCALE_PRESETS} from 'markup/measurement/scalePresets';
import {convertUnit} from 'markup/measurement/units';
import {listPageAnnotations} from '../../pdf-worker/annotations/annotationThreads';
import {readPageGeometry} from '../../pdf-worker/inspect/readPageGeometry';
import {
  getDictionaries,
  getDictionary,
  getNumber,
  getNumbers,
  getText,
} from '../../pdf-worker/pdfLib/readObjects';
import {CORPUS_ENTRIES, readCorpusFile} from './corpus';

const TYPES_BY_INTENT = {
  LineDimension: 'length',
  PolyLineDimension: 'polylength',
  PolygonDimension: 'area',
};
const PRESETS = Object.values(SCALE_PRESETS).flat();

async function loadPage(entry, pageNumber) {
  const pdfDocument = await PDFDocument.load(readCorpusFile(entry));
  return pdfDocument.getPage(pageNumber - 1);
}

function measureGeometry(type, geometry, calibration) {
  return measureMarkup({type, geometry, properties: {}}, calibration);
}

describe.each(
  CORPUS_ENTRIES.filter(
    entry => entry.groundTruth.knownDimension?.printedScale,
  ),
)('$file', entry => {
  const {
    page: pageNumber,
    start,
    end,
    printedScale,
    printedText,
    realLength,
    unit,
  } = entry.groundTruth.knownDimension;

  test(`measures ${printedText} within 0.5% at ${printedScale}`, async () => {
    const page = readPageGeometry(await loadPage(entry, pageNumber));
    const preset = PRESETS.find(({label}) => label === printedScale);

    const length = measureGeometry(
      'length',
      [...start, ...end],
      createRatioCalibration(preset, page),
    );

    const error = convertUnit(length.value, length.unit, unit) / realLength - 1;
    expect(Math.abs(error)).toBeLessThan(0.005);
  });
});

test.each(CORPUS_ENTRIES.filter(entry => entry.groundTruth.viewportCount > 0))(
  '$file offers a standard scale from its /VP',
  async entry => {
    const {scales} = listEmbeddedScales(
      readPageGeometry(await loadPage(entry, 1)),
    );

    expect(PRESETS.map(({label}) => label)).toContain(
      scales[0].calibration.label,
    );
  },
);

/** Each annotation has its own scale, and a number format that its label was rounded to. */
function readCalibration(annotation, page) {
  const measure = getDictionary(annotation, 'Measure');
  const [scaleFormat] = getDictionaries(measure, 'X');
  const lengthFormats = getDictionaries(measure, 'D');
  const readUnit = format => findUnitByName(getText(format, 'U'));
  const calibration = createLineCalibration(
    {
      lengthPoints: 1,
      realLength: getNumber(scaleFormat, 'C'),
      unit: readUnit(scaleFormat),
    },
    page,
  );
  const format = {
    unit: readUnit(lengthFormats[0]),
    isFractional: lengthFormats.length > 1,
  };
  return {
    ...changeLengthUnit(calibration, format),
    denominator: getNumber(lengthFormats.at(-1), 'D'),
  };
}

/** Revu groups thousands and has its own names for area units. */
function normalizeLabel(label) {
  return label.replace(/,/g, '').replace('sq m', 'm²').replace('sf', 'ft²');
}

const STORED_MEASUREMENTS = CORPUS_ENTRIES.flatMap(entry =>
  (entry.groundTruth.storedMeasurements ?? [])
    .filter(({intent}) => intent in TYPES_BY_INTENT)
    .map(measurement => ({...measurement, entry})),
);

test.each(STORED_MEASUREMENTS)(
  '$entry.file: reproduces the stored $storedLabel',
  async ({entry, page: pageNumber, name, intent, storedLabel}) => {
    const pdfPage = await loadPage(entry, pageNumber);
    const {dictionary} = listPageAnnotations(pdfPage.node).find(
      annotation => getText(annotation.dictionary, 'NM') === name,
    );
    const geometry = getNumbers(
      dictionary,
      intent === 'LineDimension' ? 'L' : 'Vertices',
    );

    const {text} = measureGeometry(
      TYPES_BY_INTENT[intent],
      geometry,
      readCalibration(dictionary, readPageGeometry(pdfPage)),
    );

    expect(text).toBe(normalizeLabel(storedLabel));
  },
);
