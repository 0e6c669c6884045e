import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DialogDatePicker, InlineDatePicker} from 'services/native/DatePicker';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
const dismissDialog = jest
  .spyOn(DateTimePickerAndroid, 'dismiss')
  .mockResolvedValue(true);

function createProps() {
  return {
    label: 'Strung on',
    value: '2026-03-01',
    maximumDate: '2026-03-22',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

test.each([0, 23])(
  'the iOS calendar reports the local day of an instant at hour %i',
  async hour => {
    const props = createProps();
    await render(<InlineDatePicker {...props} />);
    const timestamp = new Date(2026, 2, 8, hour, 30).getTime();
    await fireEvent(screen.getByLabelText('Strung on'), 'change', {
      nativeEvent: {timestamp},
    });
    expect(props.onChange.mock.calls).toEqual([['2026-03-08']]);
  },
);

test('the Android dialog opens on the local day and allows all of the last day', async () => {
  await render(<DialogDatePicker {...createProps()} />);
  expect(openDialog.mock.lastCall?.[0]).toMatchObject({
    value: new Date(2026, 2, 1, 12),
    maximumDate: new Date(2026, 2, 22, 23, 59, 59, 999),
  });
});

test('a choice in the Android dialog reaches the latest callbacks without reopening it', async () => {
  const latestProps = createProps();
  await render(<DialogDatePicker {...createProps()} />);
  await screen.rerender(<DialogDatePicker {...latestProps} />);
  openDialog.mock.lastCall?.[0].onValueChange?.(
    {} as DateTimePickerChangeEvent,
    new Date(2026, 2, 8),
  );
  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(latestProps.onChange.mock.calls).toEqual([['2026-03-08']]);
  expect(latestProps.onDismiss).toHaveBeenCalledTimes(1);
});

test('unmounting closes the Android dialog', async () => {
  await render(<DialogDatePicker {...createProps()} />);
  await screen.unmount();
  expect(dismissDialog).toHaveBeenCalledWith('date');
});
