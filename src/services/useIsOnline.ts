import {useEffect, useState} from 'react';
import {useServices} from './ServicesContext';

/** True until the platform reports that there is no connection. */
export function useIsOnline(): boolean {
  const {networkStatus} = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  return isOnline;
}
