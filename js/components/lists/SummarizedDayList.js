import {ScrollView, StyleSheet} from 'react-native';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Columns, Row, Stack} from '../layout/Layout';
import {SkeletonCard, SkeletonRows} from '../status/Skeleton';
import {DayGroupedList} from './DayGroupedList';

/** A DayGroupedList with the cards of `summary`, which scroll above it, or beside it in the wide layout. */
export function SummarizedDayList({summary, ...props}) {
  const summaryCards = <Stack style={styles.summary}>{summary}</Stack>;
  if (!useIsWideLayout()) {
    return <DayGroupedList {...props} ListHeaderComponent={summaryCards} />;
  }
  return (
    <Row fill gap="lg" style={styles.columns}>
      <Stack fill>
        <ScrollView tabIndex={0} showsVerticalScrollIndicator={false}>
          {summaryCards}
        </ScrollView>
      </Stack>
      <Stack fill>
        <DayGroupedList {...props} />
      </Stack>
    </Row>
  );
}

export function SummarizedDayListSkeleton() {
  return (
    <Columns>
      <SkeletonCard height={190} />
      <SkeletonRows rowCount={3} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  columns: {alignItems: 'stretch'},
  summary: {paddingBottom: SPACING.lg},
});
