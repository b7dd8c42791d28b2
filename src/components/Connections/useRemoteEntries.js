import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {getNaturalSortKey, sortByKey} from 'localization/collation';
import {listRemoteEntries} from 'store/connections/runStorageCommand';

function sortEntries(entries) {
  const sorted = sortByKey(entries, entry => getNaturalSortKey(entry.name));
  return [
    ...sorted.filter(entry => entry.isDirectory),
    ...sorted.filter(entry => !entry.isDirectory),
  ];
}

/** Lists a remote directory. Both `entries` and `error` are undefined while it loads. */
export function useRemoteEntries(connectionId, directoryId) {
  const dispatch = useDispatch();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const storeResult = fields =>
      !controller.signal.aborted &&
      setResult({...fields, directoryId, attempt});
    dispatch(
      listRemoteEntries(connectionId, directoryId, controller.signal),
    ).then(
      entries => storeResult({entries: sortEntries(entries)}),
      error => storeResult({error}),
    );
    return () => controller.abort();
  }, [dispatch, connectionId, directoryId, attempt]);

  const isCurrent =
    result.directoryId === directoryId && result.attempt === attempt;
  const {entries, error} = isCurrent ? result : {};
  return {entries, error, retry: () => setAttempt(attempt + 1)};
}
