import {clampValue} from 'markup/geometry/clampValue';
import {convertToUser} from 'markup/pageSpace';
import {convertToViewport} from './viewTransform';

/** Returns the user-space point of the page that is nearest to the centre of the uncovered sheet. */
export function getVisibleCenter({page, pageSize, transform, visibleSize}) {
  const {x, y} = convertToViewport(transform, pageSize, visibleSize);
  return convertToUser(
    page,
    clampValue(x, 0, pageSize.width),
    clampValue(y, 0, pageSize.height),
  );
}
