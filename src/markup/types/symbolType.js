import {getSymbol} from '../symbols/builtInSymbols';
import {drawSymbol} from '../symbols/drawSymbol';
import {resolveFields} from '../symbols/fields';
import {CURRENT_COLOR} from '../symbols/shapes';
import {createFixedAspectBehavior} from './fixedAspectBehavior';

const behavior = createFixedAspectBehavior({
  getAspectRatio({properties}) {
    const {width, height} = getSymbol(properties);
    return width / height;
  },
  canRotate: true,
});

function canRecolor(symbol) {
  return symbol.shapes.some(shape =>
    [shape.stroke, shape.fill, shape.color].includes(CURRENT_COLOR),
  );
}

export const symbolType = {
  ...behavior,
  getStyleOptions: ({properties}) =>
    canRecolor(getSymbol(properties))
      ? ['color', 'size', 'opacity']
      : ['size', 'opacity'],
  hasRequiredProperties: properties => getSymbol(properties) !== undefined,
  draw: (markup, style) =>
    drawSymbol(
      getSymbol(markup.properties),
      behavior.getFrame(markup),
      style,
      markup.properties,
      text => resolveFields(text, markup.properties),
    ),
};
