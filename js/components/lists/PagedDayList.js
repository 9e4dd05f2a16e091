import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsStaffTableLayout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useRefreshControl} from '../layout/Screen';
import {QueryContent} from '../status/QueryContent';
import {Skeleton, SkeletonRows} from '../status/Skeleton';
import {VirtualTable} from '../tables/VirtualTable';
import {DayGroupedList} from './DayGroupedList';
import {SummarizedDayList, SummarizedDayListSkeleton} from './SummarizedDayList';

function NextPageSkeleton() {
  return (
    <View style={styles.nextPage}>
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    </View>
  );
}

/**
 * A DayGroupedList of `listQuery`, a useApiPages result, with its loading, error and `emptyState` content.
 * It loads the next page as the user nears the end, and belongs in a Screen with `isScrollable={false}`.
 *
 * @param {object} props
 * @param {object} [props.query] A combineQueries result that includes `listQuery`, if they load and refresh together.
 * @param {(data: any) => import('react').ReactNode} [props.renderSummary] Returns the cards of a SummarizedDayList.
 * @param {object} [props.tableProps] The props of a VirtualTable that replaces the list where it fits.
 */
export function PagedDayList({listQuery, query = listQuery, emptyState, renderSummary, tableProps, ...props}) {
  const isTable = useIsStaffTableLayout() && Boolean(tableProps);
  const refreshControl = useRefreshControl(query.refetch);
  const skeleton = renderSummary ? <SummarizedDayListSkeleton /> : <SkeletonRows />;

  // Each scrolling view takes keyboard focus, because it may contain no control that does.
  if (listQuery.items.length === 0) {
    return (
      <ScrollView tabIndex={0} refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      </ScrollView>
    );
  }
  const pagingProps = {
    ListFooterComponent: listQuery.isFetchingNextPage ? NextPageSkeleton : null,
    onEndReached: listQuery.loadNextPage,
    onRefresh: query.refetch,
  };

  function renderList(data) {
    if (isTable) {
      return <VirtualTable records={listQuery.items} {...pagingProps} {...tableProps} />;
    }
    const listProps = {tabIndex: 0, items: listQuery.items, ...pagingProps, ...props};
    return renderSummary ? (
      <SummarizedDayList summary={renderSummary(data)} {...listProps} />
    ) : (
      <DayGroupedList {...listProps} />
    );
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {renderList}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl},
  nextPage: {paddingTop: SPACING.lg},
});
