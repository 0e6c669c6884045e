import type {AppThunk} from 'data/store';
import type {StatsEventName} from 'services/ShareApi';
import {version} from '../../../app.json';

/** Sends an anonymous event unless stats are off. A failed request is dropped. */
export function trackEvent(name: StatsEventName): AppThunk {
  return (_dispatch, getState, {services}) => {
    if (getState().settings.statsEnabled) {
      const event = {name, ts: new Date().toISOString(), appVersion: version};
      services.shareApi.sendEvent(event).catch(() => undefined);
    }
  };
}
