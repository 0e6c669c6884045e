import {render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {PairedButton} from 'scenes/narration/ControlPanel/PairedButton';
import {PendingCard} from 'scenes/share/StatusCard';

const WINDOW_WIDTH_DP = 390;

function setFontScale(fontScale: number): void {
  Dimensions.set({
    window: {width: WINDOW_WIDTH_DP, height: 844, scale: 3, fontScale},
  });
}

test.each([
  [1, 1],
  [2, 0],
])(
  'at font scale %d, a share status card shows %d symbols beside its text',
  async (fontScale, expectedCount) => {
    setFontScale(fontScale);

    await render(
      <PendingCard
        symbol={<View testID="symbol" />}
        title="Creating your link"
        onCancel={jest.fn()}
      />,
    );

    expect(screen.queryAllByTestId('symbol')).toHaveLength(expectedCount);
  },
);

test("at font scale 2, a button of the recorder takes more than half of a phone's row", async () => {
  setFontScale(2);

  await render(<PairedButton label="Resume" />);

  expect(screen.getByRole('button')).toHaveStyle({flexBasis: 240});
});
