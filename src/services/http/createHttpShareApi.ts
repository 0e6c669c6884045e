import createClient from 'openapi-fetch';
import {FORMAT_VERSION} from 'domain/formatVersion';
import {ServiceError} from '../ServiceError';
import type {ShareApi} from '../ShareApi';
import type {paths} from './schema.generated';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpShareApiOptions {
  /** The origin that receives API requests. */
  apiUrl: string;
  /** The origin of the links that recipients open. */
  linkUrl: string;
}

/** Runs `sendRequest`; every failure becomes a `ServiceError`. The timeout covers the body too. */
async function fetchWithTimeout<Result extends {response: Response}>(
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    throw new ServiceError('unavailable', `Request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

function createStatusError({status, url}: Response): ServiceError {
  return new ServiceError('unavailable', `${url} responded with ${status}.`);
}

export function createHttpShareApi({
  apiUrl,
  linkUrl,
}: HttpShareApiOptions): ShareApi {
  const client = createClient<paths>({baseUrl: apiUrl});

  return {
    async createShare(play, shareName) {
      // The previous share's id would give this link's recipients that version too.
      const playJson = {...play, shareId: null};
      const body = {formatVersion: FORMAT_VERSION, playJson, shareName};
      const {data, response} = await fetchWithTimeout(signal =>
        client.POST('/shares', {body, signal}),
      );
      if (!data?.shareId) {
        throw createStatusError(response);
      }
      return data.shareId;
    },

    async getShare(shareId) {
      const {data, response} = await fetchWithTimeout(signal =>
        client.GET('/shares/{shareId}', {params: {path: {shareId}}, signal}),
      );
      if (response.status === 404) {
        throw new ServiceError('notFound', `No share has shareId ${shareId}.`);
      }
      if (!data) {
        throw createStatusError(response);
      }
      return data;
    },

    getShareUrl: shareId => `${linkUrl}/p/${shareId}`,

    async sendEvent(body) {
      const {response} = await fetchWithTimeout(signal =>
        client.POST('/events', {body, signal}),
      );
      if (!response.ok) {
        throw createStatusError(response);
      }
    },
  };
}
