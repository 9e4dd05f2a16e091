import {render, screen} from '@testing-library/react-native';
import {Text} from './Text';

test.each([
  ['elena.petrova@example.org', 'elena.petrova@|example.org'],
  ['Ask Dr. Do at linh.do@lakeside.example.edu.', 'Ask Dr. Do at linh.do@|lakeside.|example.edu.'],
  [['Sent to ', 'elena.petrova@example.org', ' today'], 'Sent to elena.petrova@|example.org today'],
  ['maya@example.org', 'maya@example.org'],
])('%j can wrap as %s', (children, expected) => {
  render(<Text>{children}</Text>);
  expect(screen.root).toHaveTextContent(expected.replaceAll('|', '\u200b'));
});

test('a selectable address has no break character', () => {
  render(<Text selectable>elena.petrova@example.org</Text>);
  expect(screen.root).toHaveTextContent('elena.petrova@example.org');
});
