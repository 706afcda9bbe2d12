import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createAndroidPicker, createIosPicker } from './createDateTimePicker';

const PICKED_VALUE = new Date(2027, 0, 23);

function buildProps() {
  return {
    mode: 'date',
    value: new Date(2027, 0, 17),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describe('on Android', () => {
  function renderPicker(props) {
    const dialogs = { open: jest.fn(), dismiss: jest.fn() };
    const Picker = createAndroidPicker(dialogs);
    render(<Picker {...props} />);
    return { dialogs, Picker };
  }

  test("the dialog's value is confirmed", () => {
    const props = buildProps();
    const { dialogs } = renderPicker(props);

    dialogs.open.mock.calls[0][0].onValueChange({}, PICKED_VALUE);

    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_VALUE);
  });

  test('a render with new props does not reopen the dialog', () => {
    const { dialogs, Picker } = renderPicker(buildProps());

    screen.rerender(<Picker {...buildProps()} />);

    expect(dialogs.open).toHaveBeenCalledTimes(1);
  });
});

test('on iOS, a value is confirmed only by Done', () => {
  const props = buildProps();
  const Picker = createIosPicker(() => <View testID="inline-picker" />);
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Picker {...props} />
    </SafeAreaInsetsContext>,
  );

  fireEvent(
    screen.getByTestId('inline-picker'),
    'valueChange',
    {},
    PICKED_VALUE,
  );
  expect(props.onConfirm).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onConfirm).toHaveBeenCalledWith(PICKED_VALUE);
});
