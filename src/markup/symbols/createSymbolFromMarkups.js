import {getPrimitives} from '../markupTypes';
import {getDisplayMatrix} from '../pageSpace';
import {calculateSheetScale} from '../style';
import {createSymbolFromPrimitives} from './createSymbolFromPrimitives';
import {SymbolError} from './SymbolError';

/** Returns {symbol, color, size} that looks as the markups do on screen. Throws SymbolError. */
export function createSymbolFromMarkups(markups, context) {
  const primitives = [...markups]
    .sort((first, second) => first.zIndex - second.zIndex)
    .flatMap(markup => getPrimitives(markup, context));
  if (primitives.some(primitive => primitive.kind === 'image')) {
    throw new SymbolError('imageInSymbol', 'markups include an image');
  }
  const {symbol, color, size} = createSymbolFromPrimitives(
    primitives,
    getDisplayMatrix(context.page),
  );
  return {symbol, color, size: size / calculateSheetScale(context.page)};
}
