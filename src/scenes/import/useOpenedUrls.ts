import {useEffect} from 'react';
import {parseOpenedUrl} from 'data/import/parseOpenedUrl';
import {useServices} from 'services/ServicesContext';
import {useOpenImport} from './useOpenImport';

/** Offers to import each file or link that opens the app. */
export function useOpenedUrls(): void {
  const {systemLinks} = useServices();
  const openImport = useOpenImport();
  useEffect(
    () =>
      systemLinks.subscribe(url => {
        const source = parseOpenedUrl(url);
        if (source) {
          openImport(source);
        }
      }),
    [systemLinks, openImport],
  );
}
