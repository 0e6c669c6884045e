import {createHttpShareApi} from 'services/http/createHttpShareApi';

export const shareApi = createHttpShareApi({
  apiUrl: location.origin,
  linkUrl: location.origin,
});
