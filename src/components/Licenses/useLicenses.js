import {useCallback, useEffect, useState} from 'react';
import {loadLicenses} from 'services/loadLicenses';

/** Returns `{licenses, error, retry}`. The first two are undefined while loading. */
export function useLicenses() {
  const [result, setResult] = useState({});
  const startLoading = useCallback(() => {
    setResult({});
    loadLicenses().then(
      licenses => setResult({licenses}),
      error => setResult({error}),
    );
  }, []);

  useEffect(startLoading, [startLoading]);

  return {...result, retry: startLoading};
}
