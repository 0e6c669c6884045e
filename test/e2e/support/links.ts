import type {Play} from 'domain/play/types';
import {createHttpShareApi} from 'services/http/createHttpShareApi';
import {SERVER_URL} from './browserConfig';

export const serverShareApi = createHttpShareApi({
  apiUrl: SERVER_URL,
  linkUrl: SERVER_URL,
});

/** Creates a live link on the real server. */
export async function publishPlay(play: Play, shareName: string | null = null) {
  const shareId = await serverShareApi.createShare(play, shareName);
  return {shareId, url: serverShareApi.getShareUrl(shareId)};
}
