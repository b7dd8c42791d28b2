import {createRatioCalibration} from 'markup/measurement/calibration';
import {convertToUser, getDisplaySize} from 'markup/pageSpace';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {
  BUILT_IN_TOOLS,
  createImageTool,
  createMarkupFields,
  getToolGesture,
} from 'markup/tools';

// Fractions of a grid cell, in display space.
const POINTS_BY_GESTURE = {
  tap: [[0.5, 0.5]],
  drag: [
    [0.2, 0.7],
    [0.6, 0.35],
  ],
  freehand: [
    [0.2, 0.7],
    [0.35, 0.3],
    [0.55, 0.65],
    [0.8, 0.3],
  ],
  vertices: [
    [0.2, 0.75],
    [0.25, 0.3],
    [0.7, 0.25],
    [0.8, 0.7],
  ],
};

export function customizeTool(tool, {style, properties, ...fields}) {
  const {template} = tool;
  return {
    ...tool,
    template: {
      ...template,
      ...fields,
      style: {...template.style, ...style},
      properties: {...template.properties, ...properties},
    },
  };
}

/** Returns one tool per markup type. `media` is the record of the image to place. */
export function listTypeTools(media) {
  const {eraser, image, cloud, polygonCloud, volume, ...tools} = BUILT_IN_TOOLS;
  const [punchSet, stampSet] = SYMBOL_SETS;
  return [
    ...Object.values(tools),
    customizeTool(volume, {properties: {depth: 2, depthUnit: 'm'}}),
    customizeTool(createImageTool(media), {style: {size: 48}}),
    punchSet.tools[0],
    customizeTool(stampSet.tools[0], {style: {size: 64}}),
  ].map(tool => customizeTool(tool, {comment: 'Fix'}));
}

export function createMetricCalibration(page) {
  return createRatioCalibration({ratio: 100, unit: 'm'}, page);
}

/** Returns the fields of one markup per tool, in a grid that fills `page`. */
export function arrangeMarkups(tools, page) {
  const {width, height} = getDisplaySize(page);
  const columnCount = Math.ceil(Math.sqrt((tools.length * width) / height));
  const rowCount = Math.ceil(tools.length / columnCount);
  return tools.map((tool, index) => {
    const points = POINTS_BY_GESTURE[getToolGesture(tool)].flatMap(([x, y]) =>
      convertToUser(
        page,
        (((index % columnCount) + x) * width) / columnCount,
        ((Math.floor(index / columnCount) + y) * height) / rowCount,
      ),
    );
    return createMarkupFields(tool, points, {page, zoom: 4});
  });
}
