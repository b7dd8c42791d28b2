import {useCallback, useMemo, useState} from 'react';

/** `ids` lists the selected pages of `stagedPages` in page order. */
export function usePageSelection(stagedPages) {
  const [chosenIds, setIds] = useState([]);
  const ids = useMemo(
    () => stagedPages.map(({id}) => id).filter(id => chosenIds.includes(id)),
    [stagedPages, chosenIds],
  );
  const togglePage = useCallback(
    ({id}) =>
      setIds(current =>
        current.includes(id)
          ? current.filter(other => other !== id)
          : [...current, id],
      ),
    [],
  );
  return {
    ids,
    setIds,
    togglePage,
    selectAll: () => setIds(stagedPages.map(({id}) => id)),
  };
}
