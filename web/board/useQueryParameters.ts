import {useCallback, useEffect, useState} from 'react';

type SetParameters = (
  parameters: Record<string, string>,
  method?: 'pushState' | 'replaceState',
) => void;

/** Keeps the current screen in the URL, so that reload and the browser's Back button work. */
export function useQueryParameters(): [URLSearchParams, SetParameters] {
  const [search, setSearch] = useState(location.search);

  useEffect(() => {
    const readLocation = () => setSearch(location.search);
    addEventListener('popstate', readLocation);
    return () => removeEventListener('popstate', readLocation);
  }, []);

  const setParameters = useCallback<SetParameters>(
    (parameters, method = 'pushState') => {
      const url = new URL(location.href);
      url.search = new URLSearchParams(parameters).toString();
      history[method](null, '', url);
      setSearch(url.search);
    },
    [],
  );

  return [new URLSearchParams(search), setParameters];
}
