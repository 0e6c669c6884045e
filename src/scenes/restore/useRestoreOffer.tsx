import {useEffect} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import {findRestoreOffer} from 'data/backup/backupStoreQueries';
import {useAppDispatch} from 'data/hooks';
import {RestoreOfferDialog} from './RestoreOfferDialog';

/** Offers the newest backup when a fresh install launches. */
export function useRestoreOffer(): void {
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  useEffect(() => {
    void dispatch(findRestoreOffer()).then(generation => {
      if (generation) {
        openOverlay(close => (
          <RestoreOfferDialog generation={generation} onClose={close} />
        ));
      }
    });
  }, [dispatch, openOverlay]);
}
