import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Stepper } from '@/components/ui';

let clock = 0;

function tap(name, afterMs, pageY = 100) {
  const nativeEvent = { timestamp: (clock += afterMs), pageX: 50, pageY };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

test('a second tap within 400 ms does nothing, also on a button that has taken the spot', () => {
  const pressed = [];
  const button = (label) => (
    <Button key={label} label={label} onPress={() => pressed.push(label)} />
  );
  render(<>{['Add', 'Undo', 'Next'].map(button)}</>);
  tap('Add', 1000);
  tap('Add', 400, 130);
  tap('Undo', 0);
  tap('Next', 0, 300);
  tap('Undo', 500);
  expect(pressed).toEqual(['Add', 'Next', 'Undo']);
});

test('each tap on a stepper counts', () => {
  const onChange = jest.fn();
  render(<Stepper label="quantity" value={1} max={9} onChange={onChange} />);
  for (const afterMs of [1000, 100, 100]) tap('Increase quantity', afterMs);
  expect(onChange).toHaveBeenCalledTimes(3);
});
