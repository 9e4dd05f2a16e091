import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {splitIntoChunks} from '../../domain/collections';
import {createTokenStyles, useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {useBackgroundValue} from '../hooks/useBackgroundValue';

const gapStyles = createTokenStyles(SPACING, (gap) => ({gap}));

/** A vertical stack. `gap` is a spacing token name, and `fill` takes the remaining space of the parent. */
export function Stack({gap = 'md', fill, style, ...props}) {
  return <View {...props} style={[gapStyles[gap], fill && styles.fill, style]} />;
}

/** A horizontal stack with centered items. `spread` moves the first and last item to the edges. */
export function Row({gap = 'sm', fill, wrap, spread, style, ...props}) {
  const modifiers = [fill && styles.fill, wrap && styles.wrap, spread && styles.spread];
  return <View {...props} style={[styles.row, gapStyles[gap], modifiers, style]} />;
}

/**
 * Rows of `columnCount` cells of equal width, or of fewer cells if the system's text is enlarged.
 * A child with `flexGrow: 1` fills the height of its row.
 */
export function Grid({columnCount: maxColumnCount, gap = 'sm', children}) {
  const {fontScale} = useWindowDimensions();
  const columnCount = Math.max(Math.round(maxColumnCount / Math.max(fontScale, 1)), 1);
  const rows = splitIntoChunks(Children.toArray(children), columnCount);
  return (
    <Stack gap={gap}>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} gap={gap} style={styles.stretch}>
          {Array.from({length: columnCount}, (_, columnIndex) => (
            <View key={columnIndex} style={styles.fill}>
              {cells[columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

/** Places its children side by side in the wide layout, and stacks them on a phone. */
export function Columns({children}) {
  const isWide = useIsWideLayout();
  return (
    <Stack gap={isWide ? 'lg' : 'md'} style={isWide && styles.columns}>
      {Children.toArray(children).map((column) => (
        <View key={column.key} style={isWide && styles.fill}>
          {column}
        </View>
      ))}
    </Stack>
  );
}

/** Content that starts below the bottom edge of a phone. It renders in the background, after the rest of its screen. */
export function DeferredContent({children}) {
  const backgroundChildren = useBackgroundValue(children, null);
  return useIsWideLayout() ? children : backgroundChildren;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  columns: {flexDirection: 'row'},
  fill: {flex: 1, minWidth: 0},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  stretch: {alignItems: 'stretch'},
});
