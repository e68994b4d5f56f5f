import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SlotPicker } from './slot-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const NOW = new Date('2027-05-10T17:00:00Z');
const DAY = new Date('2027-05-12T19:00:00Z');
const CHOSEN = new Date('2027-05-12T22:30:00Z');

function pickOnAndroid() {
  fireEvent.press(screen.getByRole('button'));
  const lastDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  lastDialog()?.onChange?.({ type: 'set' } as never, DAY);
  expect(lastDialog()).toMatchObject({ mode: 'time', value: DAY });
  lastDialog()?.onChange?.({ type: 'set' } as never, CHOSEN);
  return lastDialog();
}

function pickOnIos() {
  const picker = screen.getByLabelText('Date and time');
  fireEvent(picker, 'change', { type: 'set' }, CHOSEN);
  return picker.props;
}

test('the phone’s own picker runs on the campus’s clock and gives one instant', () => {
  const onChange = jest.fn();
  render(
    <SlotPicker
      value={NOW.toISOString()}
      onChange={onChange}
      timeZone="America/Los_Angeles"
      earliest={NOW}
      latest={CHOSEN}
    />,
  );
  const picker = Platform.OS === 'android' ? pickOnAndroid() : pickOnIos();
  expect(picker).toMatchObject({ timeZoneName: 'America/Los_Angeles', minimumDate: NOW });
  expect(onChange.mock.calls).toEqual([[CHOSEN.toISOString()]]);
});
