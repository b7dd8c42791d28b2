import {useEffect, useRef, useState} from 'react';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {convertToDisplay, convertToUser} from 'markup/pageSpace';
import {getMinimumPointCount, getToolGesture, isTextTool} from 'markup/tools';
import {planDoubleTap} from '../camera/navigation';
import {
  convertDisplayToScreen,
  convertScreenToDisplay,
} from '../camera/viewTransform';
import {createInterruptedFields} from '../editing/drawing';
import {hasPlacedPoints, reduceEdit} from '../editing/editReducer';
import {useTextEditing} from './useTextEditing';

const STARTING_EVENTS = new Set(['tap', 'dragStart']);

function createPatch([id, markup]) {
  return markup
    ? {
        id,
        geometry: markup.geometry,
        style: markup.style,
        properties: markup.properties,
      }
    : {id, deleted: true};
}

/** Runs the edit reducer on the sheet's events and carries out its effects. */
export function useSheetEditing({
  camera,
  environment,
  isEditable,
  undoneStep,
  handlers,
}) {
  const {page, pageSize, visibleSize, live} = camera;
  const toolId = environment.tool?.id;
  const [stored, setStored] = useState({draft: null});
  // The effect below ends another tool's draft only after this render.
  const draft = stored.toolId === toolId ? stored.draft : null;
  // Several events can arrive before React renders.
  const draftRef = useRef(null);
  const text = useTextEditing(page, handlers);

  function storeDraft(next) {
    draftRef.current = next;
    setStored({draft: next, toolId});
  }

  function zoomAt(point, transform) {
    const screenPoint = convertDisplayToScreen(
      transform,
      ...convertToDisplay(page, ...point),
    );
    live.isUserDriven.set(true);
    live.settleAt(planDoubleTap(transform, screenPoint, pageSize, visibleSize));
  }

  function applyEffect(effect, transform) {
    switch (effect.type) {
      case 'create':
        return isTextTool(environment.tool)
          ? text.beginEditing(effect.fields)
          : handlers.onCreate(effect.fields, effect.points);
      case 'replace':
        return handlers.onChange(Array.from(effect.replacements, createPatch));
      case 'select':
        return handlers.onSelect(effect.ids);
      case 'editText':
        return text.beginEditing(effect.markup);
      case 'zoom':
        return zoomAt(effect.point, transform);
      case 'tapPage':
        return handlers.onTapPage?.(effect.point);
    }
  }

  function dispatchEvent(event, transform = camera.transform) {
    const context = {...environment.context, zoom: transform.scale};
    const result = reduceEdit(draftRef.current, event, {
      ...environment,
      context,
    });
    storeDraft(result.draft);
    if (result.isEmpty) {
      handlers.onEmptyDrawing?.();
    }
    if (result.effect) {
      applyEffect(result.effect, transform);
    }
  }

  const handleGestureEvent = useLatestCallback((event, transform) => {
    if (event.type === 'stylusDetected') {
      handlers.onStylusDetected?.();
      return;
    }
    if (event.type === 'swipe') {
      if (!draftRef.current && !text.markup) {
        handlers.onSwipe?.(event.pageStep);
      }
      return;
    }
    const isStarting = STARTING_EVENTS.has(event.type) && !draftRef.current;
    if (isStarting) {
      handlers.onTouch?.();
    }
    if (text.markup) {
      text.finishEditing();
      return;
    }
    if (isStarting && environment.tool && handlers.canStart?.() === false) {
      return;
    }
    const point = convertToUser(
      page,
      ...convertScreenToDisplay(transform, event.x, event.y),
    );
    dispatchEvent({...event, point}, transform);
  });

  // React runs every cleanup before any effect, so a cleanup reads the draft's own tool here.
  const draftEnvironmentRef = useRef(environment);
  useEffect(() => {
    draftEnvironmentRef.current = environment;
  }, [environment]);

  const endDraft = useLatestCallback(() => {
    const endedDraft = draftRef.current;
    const {tool} = draftEnvironmentRef.current;
    const fields = createInterruptedFields(
      endedDraft,
      draftEnvironmentRef.current,
    );
    storeDraft(null);
    if (fields) {
      handlers.onInterruptedShape?.(fields);
    } else if (
      hasPlacedPoints(endedDraft) &&
      getToolGesture(tool) === 'vertices'
    ) {
      handlers.onIncompleteShape?.(getMinimumPointCount(tool));
    }
  });

  // Another tool, a lost permission or another page ends whatever is in progress.
  const endText = useLatestCallback(text.endEditing);
  useEffect(
    () => () => {
      endDraft();
      endText();
    },
    [toolId, isEditable, endDraft, endText],
  );

  useEffect(() => {
    if (undoneStep) {
      endText();
    }
  }, [undoneStep, endText]);

  // The tool options stay on screen during typing, so they apply to that text.
  const toolStyle = environment.tool?.template.style;
  const changeTextStyle = useLatestCallback(text.changeStyle);
  useEffect(() => {
    changeTextStyle(toolStyle);
  }, [toolStyle, changeTextStyle]);

  const isPlacingPoints = hasPlacedPoints(draft);
  const reportPlacingPoints = useLatestCallback(isPlacing =>
    handlers.onPlacingPointsChange?.(isPlacing),
  );
  useEffect(() => {
    if (isPlacingPoints) {
      reportPlacingPoints(true);
      return () => reportPlacingPoints(false);
    }
  }, [isPlacingPoints, reportPlacingPoints]);

  return {
    draft,
    text,
    handleGestureEvent,
    dispatchEvent,
    discardDraft: () => storeDraft(null),
  };
}
