import {useRef, useState} from 'react';
import {useAppDispatch} from 'data/hooks';
import {trackEvent} from 'data/stats';
import type {TitleCardContent} from 'drawing/titleCard';
import {useServices} from 'services/ServicesContext';
import {useIsOnline} from 'services/useIsOnline';

type LinkState =
  {status: 'idle' | 'creating' | 'failed'} | {status: 'created'; url: string};

const IDLE: LinkState = {status: 'idle'};

export interface LiveLink {
  state: LinkState;
  isOnline: boolean;
  /** Posts the play as it is now, as a new share. */
  create: () => Promise<void>;
  /** Also abandons a pending request. */
  reset: () => void;
}

export function useLiveLink({play, shareName}: TitleCardContent): LiveLink {
  const {shareApi, haptics} = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(IDLE);
  const isOnline = useIsOnline();
  const pendingRequest = useRef<Promise<string> | null>(null);

  async function create() {
    setState({status: 'creating'});
    const request = shareApi.createShare(play, shareName);
    pendingRequest.current = request;
    const shareId = await request.catch(() => null);
    if (pendingRequest.current !== request) {
      return;
    }
    if (shareId === null) {
      setState({status: 'failed'});
      return;
    }
    setState({status: 'created', url: shareApi.getShareUrl(shareId)});
    haptics.trigger('success');
    dispatch(trackEvent('link_created'));
  }

  function reset() {
    pendingRequest.current = null;
    setState(IDLE);
  }

  return {state, isOnline, create, reset};
}
