import {ScrollView, StyleSheet} from 'react-native';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Columns, Row, Stack} from '../layout/Layout';
import {SkeletonCard, SkeletonRows} from '../status/Skeleton';
import {DayGroupedList} from './DayGroupedList';

/**
 * A DayGroupedList with the cards of `summary`, which scroll above it, or beside it in the wide layout.
 * A change of layout keeps the list mounted. It gives `summary` another parent, so the caller holds its state.
 */
export function SummarizedDayList({summary, ...props}) {
  const isWide = useIsWideLayout();
  const summaryCards = <Stack style={styles.summary}>{summary}</Stack>;
  return (
    <Row fill gap="lg" style={styles.columns}>
      {isWide && (
        <Stack fill>
          <ScrollView tabIndex={0} showsVerticalScrollIndicator={false}>
            {summaryCards}
          </ScrollView>
        </Stack>
      )}
      <Stack fill>
        <DayGroupedList {...props} ListHeaderComponent={isWide ? null : summaryCards} />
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
