import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text, TextInput, View } from 'react-native';
import { Input } from './input';
import { RecyclingList } from './recycling-list';
import { Sheet } from './sheet';

test('a cell may report its layout after its list has shrunk', () => {
  const list = (data: string[]) => (
    <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(list(['first', 'second']));
  const cells = screen
    .UNSAFE_getAllByType(View)
    .filter(({ props }) => props.onLayout && props.style?.position === 'absolute');
  expect(cells).toHaveLength(2);
  const { onLayout } = cells[1]!.props;

  screen.rerender(list(['first']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 310 } } })).not.toThrow();
});

test('a field in a sheet takes the focus once the sheet has slid in', () => {
  render(
    <Sheet visible title="Code" onClose={jest.fn()}>
      <Input label="Digits" autoFocus />
    </Sheet>,
  );
  const { props, instance } = screen.UNSAFE_getByType(TextInput);
  expect([props.autoFocus, instance.focus.mock.calls]).toEqual([false, []]);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(instance.focus).toHaveBeenCalledTimes(1);
});
