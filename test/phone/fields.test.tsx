import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { LengthField } from '~/components/LengthField';
import { Slider } from '~/components/Slider';

describe('LengthField', () => {
  async function enterLength(text: string, onCommit = jest.fn()) {
    render(<LengthField label="Width" value={3} units="m" onCommit={onCommit} />);
    await userEvent.paste(screen.getByLabelText('Width'), text);
    return onCommit;
  }

  test('commits a typed length once, in metres', async () => {
    expect((await enterLength('345 cm')).mock.calls).toEqual([[3.45]]);
  });

  test('does not commit unchanged text', async () => {
    expect(await enterLength('3.0')).not.toHaveBeenCalled();
  });

  test('keeps unreadable text for correction', async () => {
    await enterLength('wide');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('wide');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('shows the reason for a refused commit', async () => {
    await enterLength('9', jest.fn().mockReturnValue({ ok: false, reason: 'A door is at most 3 m wide.' }));

    expect(screen.getByRole('alert')).toHaveTextContent('A door is at most 3 m wide.');
  });

  test('drops rejected text when the value changes by other means', async () => {
    const onCommit = await enterLength('wide');
    screen.rerender(<LengthField label="Width" value={4} units="m" onCommit={onCommit} />);

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('4.0');
  });
});

describe('Slider', () => {
  test.each([
    ['increment', 0.2, 0.3],
    ['decrement', 0.2, 0.1],
    ['increment', 3, 3],
  ])('a screen reader’s %s from %d gives %d', (actionName, value, expected) => {
    const onRelease = jest.fn();
    render(
      <Slider
        label="Offset"
        value={value}
        min={0}
        max={3}
        step={0.1}
        onChange={jest.fn()}
        onRelease={onRelease}
      />,
    );
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onRelease.mock.calls).toEqual([[expected]]);
  });
});
