const MARGIN = 8;
const ANCHOR_GAP = 4;

/** Positions a menu below `anchor`, or above it when that side has more room, inside the safe area. */
export function getMenuPosition({
  anchor,
  menuWidth,
  menuHeight,
  window,
  insets,
}) {
  const anchorBottom = anchor.y + anchor.height + ANCHOR_GAP;
  const heightBelow = window.height - insets.bottom - MARGIN - anchorBottom;
  const heightAbove = anchor.y - ANCHOR_GAP - insets.top - MARGIN;
  const isInRightHalf = anchor.x + anchor.width / 2 > window.width / 2;
  const alignedLeft = isInRightHalf
    ? anchor.x + anchor.width - menuWidth
    : anchor.x;
  const left = Math.max(
    insets.left + MARGIN,
    Math.min(alignedLeft, window.width - insets.right - MARGIN - menuWidth),
  );

  return heightBelow >= menuHeight || heightBelow >= heightAbove
    ? {left, top: anchorBottom, maxHeight: heightBelow}
    : {
        left,
        bottom: window.height - anchor.y + ANCHOR_GAP,
        maxHeight: heightAbove,
      };
}
