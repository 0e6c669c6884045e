import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from 'data/hooks';
import {flushStorage} from 'data/storage/thunks';

/** Android stops timers in the background, including the one that triggers autosave. */
export function useFlushOnBackground(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        void dispatch(flushStorage());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
