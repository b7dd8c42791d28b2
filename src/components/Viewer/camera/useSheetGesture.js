import {useMemo} from 'react';
import {
  GestureStateManager,
  PointerType,
  useManualGesture,
} from 'react-native-gesture-handler';
import {cancelAnimation, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {applyNavigation, planRelease} from './navigation';
import {
  addContact,
  cancelContacts,
  INITIAL_TOUCH_STATE,
  moveContacts,
  removeContacts,
} from './touchTracker';
import {convertScreenToDisplay} from './viewTransform';

function isInsideAny(boundsList, [x, y]) {
  'worklet';
  return boundsList.some(
    bounds =>
      x >= bounds[0] && y >= bounds[1] && x <= bounds[2] && y <= bounds[3],
  );
}

/**
 * Navigates on the UI thread and reports taps and editing drags to `onEditEvent`, which must be stable.
 * `grabBounds` are the display-space regions where a drag edits the selection instead of panning.
 */
export function useSheetGesture({
  camera: {live, pageSize, visibleSize},
  hasTool,
  isStylusMode,
  grabBounds,
  onEditEvent,
}) {
  const touchState = useSharedValue(INITIAL_TOUCH_STATE);

  const config = useMemo(() => {
    const handleEvent = event => {
      'worklet';
      const transform = live.current.get();
      if (event.type === 'navigate') {
        live.isUserDriven.set(true);
        live.current.set(
          applyNavigation(transform, event, pageSize, visibleSize),
        );
      } else if (event.type === 'navigationEnd') {
        const plan = planRelease(transform, event, pageSize, visibleSize);
        live.settleAt(plan.target, plan.duration);
        if (plan.pageStep !== 0) {
          scheduleOnRN(onEditEvent, {type: 'swipe', pageStep: plan.pageStep});
        }
      } else {
        scheduleOnRN(onEditEvent, event, transform);
      }
    };
    const applyResult = ({state, events}) => {
      'worklet';
      touchState.set(state);
      events.forEach(handleEvent);
    };
    const describeContact = ({id, x, y}, isStylus) => {
      'worklet';
      const isDrawingPointer = isStylus || !isStylusMode;
      const point = convertScreenToDisplay(live.current.get(), x, y);
      const canEdit = hasTool
        ? isDrawingPointer
        : isStylus || isInsideAny(grabBounds, point);
      const canTap = !hasTool || isDrawingPointer;
      return {id, x, y, isStylus, canEdit, canTap};
    };

    return {
      testID: 'sheet-gesture',
      onTouchesDown: event => {
        'worklet';
        const isStylus = event.pointerType === PointerType.STYLUS;
        const isFirstContact =
          event.numberOfTouches === event.changedTouches.length;
        if (isFirstContact) {
          // Contacts whose release was never delivered must not join the new gesture.
          applyResult(
            cancelContacts(touchState.get(), touchState.get().contacts),
          );
          // A touch stops any momentum, and the layers must match where it stopped.
          cancelAnimation(live.current);
          live.settleAt(live.current.get(), 0);
        }
        if (isStylus && !isStylusMode) {
          handleEvent({type: 'stylusDetected'});
        }
        for (const touch of event.changedTouches) {
          applyResult(
            addContact(touchState.get(), describeContact(touch, isStylus)),
          );
        }
        if (isFirstContact) {
          GestureStateManager.activate(event.handlerTag);
        }
      },
      onTouchesMove: event => {
        'worklet';
        applyResult(
          moveContacts(touchState.get(), event.changedTouches, Date.now()),
        );
      },
      onTouchesUp: event => {
        'worklet';
        applyResult(
          removeContacts(touchState.get(), event.changedTouches, Date.now()),
        );
        if (event.numberOfTouches === 0) {
          GestureStateManager.deactivate(event.handlerTag);
        }
      },
      onTouchesCancel: event => {
        'worklet';
        applyResult(cancelContacts(touchState.get(), event.changedTouches));
      },
    };
  }, [
    live,
    pageSize,
    visibleSize,
    hasTool,
    isStylusMode,
    grabBounds,
    onEditEvent,
    touchState,
  ]);

  return useManualGesture(config);
}
