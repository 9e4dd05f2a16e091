import {ScrollView, StyleSheet} from 'react-native';
import {Row, Stack} from '../../components/Layout';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {SurgeryDayList} from './SurgeryDayList';

/** A list of requests by surgery date. The cards of `summary` scroll above it, or beside it in the wide layout. */
export function SummarizedList({summary, ...props}) {
  if (!useIsWideLayout()) {
    return <SurgeryDayList {...props} ListHeaderComponent={<Stack style={styles.summary}>{summary}</Stack>} />;
  }
  return (
    <Row fill gap="lg" style={styles.columns}>
      <Stack fill>
        <ScrollView tabIndex={0} showsVerticalScrollIndicator={false}>
          <Stack style={styles.summary}>{summary}</Stack>
        </ScrollView>
      </Stack>
      <Stack fill>
        <SurgeryDayList {...props} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: {alignItems: 'stretch'},
  summary: {paddingBottom: SPACING.lg},
});
