const MAX_UNDO_STEPS = 200;

/**
 * A step is `{markups, attachments, fields, coalesceKey}`. Each list holds
 * `{key, before, after}`: two records, or two values of `{targetId, field}`.
 */
const STEP_LISTS = ['markups', 'attachments', 'fields'];

function mergeTransitions(earlierTransitions, laterTransitions) {
  const transitionsByKey = new Map(
    earlierTransitions.map(transition => [transition.key, transition]),
  );
  for (const transition of laterTransitions) {
    const {before} = transitionsByKey.get(transition.key) ?? transition;
    transitionsByKey.set(transition.key, {...transition, before});
  }
  return Array.from(transitionsByKey.values());
}

function mapLists(step, mapList) {
  const lists = STEP_LISTS.map(name => [name, mapList(step[name], name)]);
  return {...step, ...Object.fromEntries(lists)};
}

export function invertStep(step) {
  return mapLists(step, transitions =>
    transitions.map(({before, after, ...target}) => ({
      ...target,
      before: after,
      after: before,
    })),
  );
}

/** Consecutive steps with the same `coalesceKey` become one, as typing a comment does. */
export function pushStep(history, step) {
  if (STEP_LISTS.every(name => step[name].length === 0)) {
    return history;
  }
  const previousStep = history.undoSteps.at(-1);
  const canMerge =
    step.coalesceKey !== undefined &&
    step.coalesceKey === previousStep?.coalesceKey;
  const undoSteps = canMerge
    ? [
        ...history.undoSteps.slice(0, -1),
        mapLists(step, (transitions, name) =>
          mergeTransitions(previousStep[name], transitions),
        ),
      ]
    : [...history.undoSteps, step];
  return {undoSteps: undoSteps.slice(-MAX_UNDO_STEPS), redoSteps: []};
}
