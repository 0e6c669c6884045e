import {test} from './fixtures';

test('empty playbook', async ({launchApp, captureScreen}) => {
  await launchApp();
  await captureScreen('playbook-empty');
});
