import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildCase} from '../../../testing/fixtures';
import {CaseRow} from './CaseRow';

test.each([
  [390, 1, 1],
  [320, 1, 2],
  [390, 2, 4],
])('at width %i and font scale %d, the details can take %i lines', (width, fontScale, expected) => {
  Dimensions.set({window: {...Dimensions.get('window'), width, fontScale}});
  render(<CaseRow record={buildCase()} procedure={{name: 'PPV for RD', group: 'detachment'}} />);
  expect(screen.getByText('Primary · Okafor · Mac-off RRD')).toHaveProp('numberOfLines', expected);
});
