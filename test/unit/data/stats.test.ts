import {settingsChanged} from 'data/settings/settingsSlice';
import {trackEvent} from 'data/stats';
import {version} from '../../../app.json';
import {createDevice} from '../../factories/device';

test('an event holds only its name, the time and the app version', async () => {
  const {store, shareApi} = await createDevice();
  const sendEvent = jest.spyOn(shareApi, 'sendEvent');
  store.dispatch(trackEvent('play_created'));
  expect(sendEvent.mock.calls).toEqual([
    [
      {
        name: 'play_created',
        ts: expect.stringMatching(/^\d{4}-.*Z$/) as string,
        appVersion: version,
      },
    ],
  ]);
});

test('no event is sent while stats are off', async () => {
  const {store, shareApi} = await createDevice();
  const sendEvent = jest.spyOn(shareApi, 'sendEvent');
  store.dispatch(settingsChanged({statsEnabled: false}));
  store.dispatch(trackEvent('play_created'));
  expect(sendEvent).not.toHaveBeenCalled();
});
