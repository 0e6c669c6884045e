import {useEffect, useState} from 'react';

interface RequestState<Value> {
  /** Null while the request is pending. */
  result: PromiseSettledResult<Value> | null;
  retry: () => void;
}

/** Calls `sendRequest(argument)` on mount, on `retry` and when either of them changes. */
export function useRequest<Argument, Value>(
  sendRequest: (argument: Argument) => Promise<Value>,
  argument: Argument,
): RequestState<Value> {
  const [result, setResult] = useState<RequestState<Value>['result']>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([sendRequest(argument)]).then(
      ([settledResult]) => isCurrent && setResult(settledResult),
    );
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [sendRequest, argument, retryCount]);

  return {result, retry: () => setRetryCount(retryCount + 1)};
}
