// These tests use the real TextInput, which sends a native command when its `value` differs from the typed text.
import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const mockSetNativeText = jest.fn();

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({focus() {}, blur() {}, setTextAndSelection: (_view, _eventCount, text) => mockSetNativeText(text)}),
}));

function typeNativeText(label, text) {
  mockSetNativeText.mockClear();
  return runAndFlush(() => fireEvent(screen.getByLabelText(label), 'change', {nativeEvent: {text, eventCount: 1}}));
}

test.each([
  {path: 'log', buttonName: 'Search or type', label: 'Search procedures', text: 'p'},
  {path: 'log', buttonName: /^Attending:/, label: 'Attending name', text: 'O'},
  {path: 'activity', buttonName: 'Add several', label: 'How many', text: '4'},
])('a keystroke in $label does not rewrite the native text', async ({path, buttonName, label, text}) => {
  await renderApp({path});
  await pressButton(buttonName);
  await typeNativeText(label, text);
  expect(mockSetNativeText.mock.calls).toEqual([]);
});

test('text that the owner corrects is written to the native field once', async () => {
  await renderApp({path: 'activity'});
  await pressButton('Add several');
  await typeNativeText('How many', '4x');
  expect(mockSetNativeText.mock.calls).toEqual([['4']]);
});
