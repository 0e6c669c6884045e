import {getButton} from '../e2e/support/fixtures';
import {getPatternCard, selectCategory} from '../e2e/support/patterns';
import {test} from './fixtures';

test('pattern library', async ({page, launchApp, captureScreen}) => {
  await launchApp();
  await getButton(page, 'Start from a pattern').tap();
  for (const category of ['Tennis', 'Padel', 'Pickleball', 'Drills']) {
    await selectCategory(page, category);
    await captureScreen(`patterns-${category.toLowerCase()}`);
  }
  await getPatternCard(page, 'Spanish cross').tap();
  await captureScreen('patterns-preview');
});

test('pattern preview with reduced motion', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await launchApp();
  await getButton(page, 'Start from a pattern').tap();
  await getPatternCard(page, 'Serve +1 wide').tap();
  await captureScreen('patterns-preview-still');
});
