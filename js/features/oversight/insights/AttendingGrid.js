import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {Table} from '../../../components/tables/Table';
import {splitIntoChunks} from '../../../domain/collections';
import {shortenNames} from '../../../domain/text/attendingNames';
import {useIsWideLayout} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';
import {buildAttendingColumns, COMPACT_NAME_COLUMN, NAME_COLUMN, TOTAL_COLUMN} from './attendingGridColumns';

// Heights at the default text size. The panes are separate tables, so their rows align only at fixed heights.
const ROW_HEIGHT = 52;
const HEADER_HEIGHT = 36;
const COMPACT_NAME_PERCENT = 27;
const MAX_COMPACT_NAME_PERCENT = 42;
// The header repeats after this many rows, so that one is always within a phone's screen.
const ROWS_PER_HEADER = 8;

function SpacedRows({children}) {
  return <Stack gap="xs">{children}</Stack>;
}

/** The `columns` that scroll sideways together, or that are fixed. */
function GridPane({label, columns, fellows, style}) {
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  return (
    <Stack gap="xs" style={style}>
      {splitIntoChunks(fellows, ROWS_PER_HEADER).map((records) => (
        <Table
          key={records[0].id}
          label={label}
          columns={columns}
          records={records}
          gap="xs"
          Container={SpacedRows}
          headerStyle={[styles.header, {height: HEADER_HEIGHT * scale}]}
          rowStyle={[styles.row, {height: ROW_HEIGHT * scale}]}
        />
      ))}
    </Stack>
  );
}

/** A heat map of cases. The fellows' names are fixed while the attendings scroll sideways. */
export function AttendingGrid({insights, onOpenCell}) {
  const isWide = useIsWideLayout();
  const {fontScale} = useWindowDimensions();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const shortNames = shortenNames(insights.fellows.map((fellow) => fellow.name));
  const fellows = insights.fellows.map((fellow, index) => ({...fellow, id: fellow.key, shortName: shortNames[index]}));
  const compactNameWidth = `${Math.min(COMPACT_NAME_PERCENT * fontScale, MAX_COMPACT_NAME_PERCENT)}%`;
  return (
    <Card title="Cases by attending" style={styles.card}>
      <Text variant="caption" color="textMuted">
        Busiest attending first. A count opens its cases.
        {Math.round(contentWidth) > Math.round(visibleWidth) && ' Scroll sideways for more.'}
      </Text>
      <View style={styles.grid}>
        <GridPane
          label="Fellows"
          columns={[isWide ? NAME_COLUMN : COMPACT_NAME_COLUMN]}
          fellows={fellows}
          style={isWide ? styles.names : {width: compactNameWidth}}
        />
        <ScrollView
          horizontal
          persistentScrollbar
          onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={(width) => setContentWidth(width)}
          contentContainerStyle={styles.scrollContent}>
          <GridPane
            label="Cases by attending"
            columns={buildAttendingColumns(insights, onOpenCell)}
            fellows={fellows}
            style={styles.counts}
          />
        </ScrollView>
        {isWide && <GridPane label="Totals" columns={[TOTAL_COLUMN]} fellows={fellows} style={styles.totals} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingBottom: SPACING.xs},
  grid: {flexDirection: 'row', gap: SPACING.xs},
  names: {width: '20%'},
  totals: {width: '9%'},
  scrollContent: {flexGrow: 1, paddingBottom: SPACING.md},
  counts: {flexGrow: 1},
  header: {alignItems: 'flex-end', minHeight: 0, paddingHorizontal: 0, paddingBottom: 2},
  row: {paddingHorizontal: 0, paddingVertical: 0},
});
