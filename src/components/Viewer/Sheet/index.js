import {useMemo} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {viewerText} from 'localization/viewer';
import {convertBoundsToDisplay} from 'markup/pageSpace';
import {useSheetGesture} from '../camera/useSheetGesture';
import {snapToPixels} from '../camera/viewTransform';
import {getDraftMarkups, isDragging} from '../editing/editReducer';
import {getGrabBounds} from '../editing/selection';
import {buildDraftScene} from '../layers/buildDraftScene';
import DraftLayer from '../layers/DraftLayer';
import ImageLayers from '../layers/ImageLayers';
import MarkupLayer from '../layers/MarkupLayer';
import DrawingBar from './DrawingBar';
import Magnifier from './Magnifier';
import SelectionAnchor from './SelectionAnchor';
import {SheetContext} from './SheetContext';
import TextEditor from './TextEditor';
import {useSheetEditing} from './useSheetEditing';
import {useUncoverPage} from './useUncoverPage';

const NONE = [];
const NO_BEHAVIOR = {};

function useHiddenIds(draft, textMarkup) {
  const ids = textMarkup
    ? [textMarkup.id]
    : [...(draft?.replacements?.keys() ?? [])];
  // The markup layer must not redraw on each frame of a drag.
  const key = ids.join(' ');
  return useMemo(() => new Set(key.split(' ')), [key]);
}

/**
 * A zoomable surface on which markups are drawn and edited. It does not use the store, and fills its parent.
 *
 * - `images` and `baseLayer` are the background, in display space.
 * - `tool` is null for Select. `selection` holds markups and foreign annotations.
 * - A new `undoneStep` ends typing, since the text on screen is no longer the stored one.
 * - `behavior` is `{snapPoint(point, previousPoint, {markups, context}), hasMagnifier}`.
 * - `onCreate(fields, points)` reports a drawn markup. `onChange(patches, {coalesceKey}?)` reports edits:
 *   a patch with an unknown id is a new text markup, and `deleted: true` removes one.
 * - `onInterruptedShape(fields)` reports a valid outline that another tool or page ended, and the optional
 *   `onIncompleteShape(minPointCount)` one that had too few points.
 * - The other handlers are `onSelect(ids)`, `onTextPlaced(id)` and, optionally, `onTapPage(point)`,
 *   `onTouch()`, `onSwipe(pageStep)`, `onEmptyDrawing()`, `onStylusDetected()`,
 *   `onPlacingPointsChange(isPlacing)` and `canStart()`, which vetoes drawing by returning false.
 */
export default function Sheet({
  camera,
  images,
  onImageLoad,
  onImageError,
  baseLayer,
  isBusy = false,
  markups,
  foreignAnnotations = NONE,
  selection = NONE,
  badges = NONE,
  highlights = NONE,
  calibration = null,
  tool,
  behavior = NO_BEHAVIOR,
  isEditable = true,
  undoneStep,
  isMultiSelect = false,
  isStylusMode = false,
  canEdit,
  renderSelectionToolbar,
  children,
  ...handlers
}) {
  const {page, pageSize, transform, size, visibleSize} = camera;
  const {current: liveTransform} = camera.live;
  const context = useMemo(() => ({page, calibration}), [page, calibration]);
  const environment = useMemo(() => {
    const zoomedContext = {...context, zoom: transform.scale};
    const snapOptions = {markups, selection, context: zoomedContext};
    return {
      tool,
      isMultiSelect,
      markups,
      foreignAnnotations,
      selection,
      canEdit,
      context: zoomedContext,
      snapPoint: (point, previousPoint) =>
        behavior.snapPoint?.(point, previousPoint, snapOptions) ?? point,
    };
  }, [
    tool,
    isMultiSelect,
    markups,
    foreignAnnotations,
    selection,
    canEdit,
    behavior,
    context,
    transform.scale,
  ]);

  const editing = useSheetEditing({
    camera,
    environment,
    isEditable,
    undoneStep,
    handlers,
  });
  const {draft, text} = editing;
  const isTyping = text.markup !== null;
  const hiddenIds = useHiddenIds(draft, text.markup);
  useUncoverPage(camera, {
    selection,
    context,
    isDragging: isDragging(draft),
    isTyping,
  });

  const grabBounds = useMemo(
    () =>
      (isTyping ? NONE : getGrabBounds(environment)).map(bounds =>
        convertBoundsToDisplay(page, bounds),
      ),
    [environment, page, isTyping],
  );
  const gesture = useSheetGesture({
    camera,
    hasTool: (tool !== null || isMultiSelect) && !isTyping,
    isStylusMode,
    grabBounds,
    onEditEvent: editing.handleGestureEvent,
  });
  const pixelRatio = PixelRatio.get();
  const pageStyle = useAnimatedStyle(() => {
    const {scale, offsetX, offsetY} = snapToPixels(
      liveTransform.get(),
      pixelRatio,
    );
    return {transform: [{translateX: offsetX}, {translateY: offsetY}, {scale}]};
  });

  const draftMarkups = getDraftMarkups(draft, environment);
  const scene = buildDraftScene(
    {draft, draftMarkups, textMarkup: text.markup},
    environment,
  );
  const draftLayer = <DraftLayer camera={camera} scene={scene} />;
  const sheet = {
    camera,
    draft,
    draftMarkups,
    context,
    isTyping,
  };

  return (
    <View style={styles.surface}>
      <GestureDetector gesture={gesture}>
        <View
          testID="sheet"
          role="img"
          accessible
          aria-busy={isBusy}
          aria-label={viewerText.sheet(page.label)}
          collapsable={false}
          style={styles.surface}>
          <Animated.View
            testID="sheet-page"
            style={[styles.page, pageSize, pageStyle]}>
            {baseLayer}
            <ImageLayers
              images={images}
              onLoad={onImageLoad}
              onError={onImageError}
            />
            <MarkupLayer
              context={context}
              transform={transform}
              size={size}
              markups={markups}
              hiddenIds={hiddenIds}
              badges={badges}
              highlights={highlights}
            />
            {draftLayer}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.overlays, visibleSize]}>
        <SheetContext.Provider value={sheet}>
          {children}
          {selection.length > 0 && !draft && !isTyping && (
            <SelectionAnchor environment={environment}>
              {renderSelectionToolbar?.({editText: text.beginEditing})}
            </SelectionAnchor>
          )}
          {draft?.kind === 'drawing' && !draft.isDragging && (
            <DrawingBar tool={tool} editing={editing} />
          )}
          {behavior.hasMagnifier && isDragging(draft) && (
            <Magnifier images={images}>{draftLayer}</Magnifier>
          )}
          {isTyping && <TextEditor text={text} />}
        </SheetContext.Provider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {position: 'absolute', inset: 0, overflow: 'hidden'},
  page: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  overlays: {position: 'absolute', pointerEvents: 'box-none'},
});
