import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {Text} from 'components/Text';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

test('a screen that threw renders again after Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function FailingScene() {
    if (isFailing) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <ErrorBoundary>
        <FailingScene />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );
  isFailing = false;
  await fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(screen.getByText('Recovered')).toBeTruthy();
});
