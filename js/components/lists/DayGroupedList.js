import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDayHeading, joinDetails} from '../../domain/text/formatting';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {RowGroupItem} from '../layout/Card';
import {FLOATING_ACTION_CLEARANCE} from '../layout/Screen';
import {VirtualList} from './VirtualList';

function listItemsOfDay(items, firstIndex, getDate) {
  const date = getDate(items[firstIndex]);
  let endIndex = firstIndex + 1;
  while (endIndex < items.length && getDate(items[endIndex]) === date) {
    endIndex += 1;
  }
  return items.slice(firstIndex, endIndex);
}

/**
 * A virtualized list with one card per day. It belongs in a Screen with `isScrollable={false}`.
 * `items` have an `id` and are sorted by `getDate(item)`. `describeDay(itemsOfDay)` extends the day's heading.
 * Other props go to VirtualList.
 */
export function DayGroupedList({items, today, getDate, describeDay, renderRow, ...props}) {
  // A row finds its group from its neighbors, so no work depends on the length of the list.
  const renderItem = useCallback(
    ({item, index}) => {
      const date = getDate(item);
      const isFirst = index === 0 || getDate(items[index - 1]) !== date;
      const isLast = index === items.length - 1 || getDate(items[index + 1]) !== date;
      return (
        <View>
          {isFirst && (
            <Text
              variant="caption"
              weight="semibold"
              color="textMuted"
              role="heading"
              aria-level={2}
              style={[styles.heading, index === 0 && styles.firstHeading]}>
              {joinDetails(formatDayHeading(date, today), describeDay?.(listItemsOfDay(items, index, getDate)))}
            </Text>
          )}
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </RowGroupItem>
        </View>
      );
    },
    [items, today, getDate, describeDay, renderRow],
  );

  return <VirtualList data={items} renderItem={renderItem} bottomSpace={FLOATING_ACTION_CLEARANCE} {...props} />;
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm},
  firstHeading: {paddingTop: SPACING.xs},
});
