import {StyleSheet, View} from 'react-native';
import {DayGroupedList} from '../../../components/DayGroupedList';
import {QueryContent} from '../../../components/QueryContent';
import {Skeleton, SkeletonRows} from '../../../components/Skeleton';
import {SPACING} from '../../../theme/tokens';

function NextPageSkeleton() {
  return (
    <View style={styles.nextPage}>
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    </View>
  );
}

/** A DayGroupedList of `query`, a useApiPages result, that loads the next page as the user nears the end. */
export function PagedDayList({query, ...props}) {
  return (
    <QueryContent query={query}>
      {() => (
        <DayGroupedList
          items={query.items}
          ListFooterComponent={query.isFetchingNextPage ? NextPageSkeleton : null}
          onEndReached={query.loadNextPage}
          onRefresh={query.refetch}
          {...props}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({nextPage: {paddingTop: SPACING.lg}});
