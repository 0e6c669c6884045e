import {customAlphabet} from 'nanoid';
import {FORMAT_VERSION} from 'domain/formatVersion';
import {REQUEST_TIMEOUT_MS} from 'services/http/createHttpShareApi';
import {ServiceError} from 'services/ServiceError';
import type {ShareApi, SharedPlay} from 'services/ShareApi';
import {serverHost} from '../../app.json';

export const SHARE_API_BEHAVIORS = [
  'ok',
  'slow',
  'timeout',
  'fail',
  'notFound',
] as const;
export type ShareApiBehavior = (typeof SHARE_API_BEHAVIORS)[number];

const DELAY_MS: Record<ShareApiBehavior, number> = {
  ok: 0,
  slow: 3000,
  timeout: REQUEST_TIMEOUT_MS,
  fail: 0,
  notFound: 0,
};

const createShareId = customAlphabet(
  'abcdefghijklmnopqrstuvwxyz0123456789',
  10,
);

/** Keeps shares in memory. With `notFound`, shares are created but cannot be read. */
export function createFakeShareApi(behavior: ShareApiBehavior): ShareApi {
  const shares = new Map<string, SharedPlay>();

  async function simulateRequest(): Promise<void> {
    await new Promise(resolve => setTimeout(resolve, DELAY_MS[behavior]));
    if (behavior === 'timeout' || behavior === 'fail') {
      throw new ServiceError('unavailable', `Behavior is ${behavior}.`);
    }
  }

  return {
    async createShare(play, shareName) {
      await simulateRequest();
      const shareId = createShareId();
      shares.set(shareId, {
        formatVersion: FORMAT_VERSION,
        playJson: play,
        shareName,
      });
      return shareId;
    },

    async getShare(shareId) {
      await simulateRequest();
      const share = shares.get(shareId);
      if (share === undefined || behavior === 'notFound') {
        throw new ServiceError('notFound', `No share has shareId ${shareId}.`);
      }
      return share;
    },

    getShareUrl: shareId => `https://${serverHost}/p/${shareId}`,

    sendEvent: simulateRequest,
  };
}
