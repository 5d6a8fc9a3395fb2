import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Stepper } from '@/components/ui';
import { confirm, ConfirmHost } from '@/components/ui/confirm';
import { OverlayHost } from '@/components/ui/Overlay';

let clock = 0;

function tap(name, afterMs, pageY = 100) {
  const nativeEvent = { timestamp: (clock += afterMs), pageX: 50, pageY };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

/** Returns the labels of the buttons that have acted, which grows. */
function showButtons(buttons) {
  const pressed = [];
  const button = ([label, props]) => (
    <Button key={label} label={label} {...props} onPress={() => pressed.push(label)} />
  );
  render(<>{Object.entries(buttons).map(button)}</>);
  return pressed;
}

const outline = { variant: 'outline' };

test('a second tap within 400 ms does nothing, also on a button that has taken the spot', () => {
  const pressed = showButtons({ Add: {}, Undo: outline, Next: outline });
  tap('Add', 1000);
  tap('Add', 400, 130);
  tap('Undo', 0);
  tap('Next', 0, 300);
  tap('Undo', 500);
  expect(pressed).toEqual(['Add', 'Next', 'Undo']);
});

test('a button that only leads somewhere leaves its spot to the next one', () => {
  const pressed = showButtons({
    Open: outline,
    Remove: { ...outline, guardsSpot: true },
    Save: {},
  });
  tap('Open', 1000);
  tap('Open', 100);
  tap('Remove', 100);
  tap('Save', 100);
  expect(pressed).toEqual(['Open', 'Remove']);
});

test('a double tap does not answer the question that it raised', async () => {
  const answered = jest.fn();
  const ask = () => confirm({ title: 'Clear the list?', action: 'Yes' }).then(answered);
  render(
    <OverlayHost>
      <Button label="Clear" {...outline} onPress={ask} />
      <ConfirmHost />
    </OverlayHost>,
  );
  tap('Clear', 1000);
  await screen.findByText('Clear the list?');
  await act(async () => tap('Yes', 400));
  expect(answered).not.toHaveBeenCalled();
  await act(async () => tap('Yes', 100));
  expect(answered).toHaveBeenCalledWith(true);
});

test('each tap on a stepper counts', () => {
  const onChange = jest.fn();
  render(<Stepper label="quantity" value={1} max={9} onChange={onChange} />);
  for (const afterMs of [1000, 100, 100]) tap('Increase quantity', afterMs);
  expect(onChange).toHaveBeenCalledTimes(3);
});
