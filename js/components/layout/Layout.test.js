import {render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {Grid} from './Layout';

test.each([
  [0.85, 2],
  [1, 2],
  [2, 4],
])('at font scale %d, four cells in two columns take %i rows', (fontScale, expected) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
  render(
    <Grid columnCount={2}>
      {[1, 2, 3, 4].map((key) => (
        <View key={key} />
      ))}
    </Grid>,
  );
  expect(screen.toJSON().children).toHaveLength(expected);
});
