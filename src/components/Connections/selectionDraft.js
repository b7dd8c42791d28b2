// A draft is `{selections, excludedIds, deselectedIds}`. `path` lists remote entries from a
// top-level directory down to the entry in question.

/** The nearest entry of `path` that is selected or excluded decides. */
export function isPathChosen({selections, excludedIds}, path) {
  const isSelected = ({id}) =>
    selections.some(selection => selection.id === id);
  const decisiveEntry = path.findLast(
    entry => isSelected(entry) || excludedIds.includes(entry.id),
  );
  return Boolean(decisiveEntry) && isSelected(decisiveEntry);
}

/** Returns the draft with the last entry of `path` ticked or unticked. */
export function setPathChosen(draft, path, isChosen) {
  const {id, name, isDirectory} = path.at(-1);
  const ancestors = path.slice(0, -1);
  const isInherited = isPathChosen(draft, ancestors);
  const omitId = ids => ids.filter(otherId => otherId !== id);
  const selections = draft.selections.filter(selection => selection.id !== id);
  const excludedIds = omitId(draft.excludedIds);
  const deselectedIds = omitId(draft.deselectedIds);

  if (!isChosen) {
    deselectedIds.push(id);
  }
  if (isChosen && !isInherited) {
    selections.push({
      id,
      name,
      isDirectory,
      parentId: ancestors.at(-1)?.id ?? null,
    });
  }
  if (!isChosen && isInherited) {
    excludedIds.push(id);
  }
  return {selections, excludedIds, deselectedIds};
}
