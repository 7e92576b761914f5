import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import CodeField from './CodeField';

const boxes = () => screen.getAllByLabelText('Code');
const shown = () =>
  boxes()
    .map(({ props }) => props.value || '_')
    .join('');
const backspaceIn = (box) =>
  fireEvent(boxes()[box], 'keyPress', { nativeEvent: { key: 'Backspace' } });

function drawField() {
  const props = { onComplete: jest.fn(), ref: createRef() };
  render(<CodeField {...props} />);
  return props;
}

test.each([
  '048213',
  '048 213',
  ' 048-213\n',
  '04 82 13',
  'Lodge 4711: your code is 048213. It lasts 5 minutes.',
])('all six digits arrive from a paste or autofill of %j', (text) => {
  const { onComplete } = drawField();
  expect(boxes()[0].props.maxLength).toBeUndefined();
  fireEvent.changeText(boxes()[0], text);
  expect(shown()).toBe('048213');
  expect(onComplete.mock.calls).toEqual([['048213']]);
});

test('a pasted code replaces digits that were typed before it', () => {
  drawField();
  fireEvent.changeText(boxes()[0], '9');
  fireEvent.changeText(boxes()[1], '048213');
  expect(shown()).toBe('048213');
});

test('keys that outrun the caret count once, and a seventh sends nothing more', () => {
  const { onComplete } = drawField();
  const keys = [
    [0, '1'],
    [0, '11'],
    [0, '112'],
    [3, '2'],
    [4, '3'],
    [5, '4'],
    [5, '45'],
  ];
  for (const [box, text] of keys) fireEvent.changeText(boxes()[box], text);
  expect(onComplete.mock.calls).toEqual([['112234']]);
});

test('backspace takes the last digit, whichever box it is pressed in', () => {
  drawField();
  fireEvent.changeText(boxes()[0], '4');
  fireEvent.changeText(boxes()[1], '7');
  backspaceIn(5);
  expect(shown()).toBe('4_____');
});

test('a rejected code is cleared, and the same one can be sent again', () => {
  const { onComplete, ref } = drawField();
  fireEvent.changeText(boxes()[0], '048213');
  act(() => ref.current.reject());
  expect(shown()).toBe('______');
  fireEvent.changeText(boxes()[0], '048213');
  expect(onComplete).toHaveBeenCalledTimes(2);
});
