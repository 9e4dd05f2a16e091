import {scaleQuantize} from 'd3-scale';
import {Fragment, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Card} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {countBothRoles} from '../../../domain/progress/logSummary';
import {shortenNames} from '../../../domain/text/attendingNames';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {useIsWideLayout, useTheme} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';

// Sizes at the default text size. Columns scroll separately, so their rows align only at fixed heights.
const ROW_HEIGHT = 52;
const HEADER_HEIGHT = 36;
const MIN_COLUMN_WIDTH = 68;
const MAX_COLUMN_WIDTH = 120;
const NAME_COLUMN_PERCENT = 27;
const MAX_NAME_COLUMN_PERCENT = 42;
const HEADER_CHARACTER_WIDTH = 7.5;
// The header repeats after this many rows, so that one is always within a phone's screen.
const ROWS_PER_HEADER = 8;

const EMPTY_SHADE = {background: 'background', foreground: 'textMuted'};
const SHADES = [
  {background: 'selectedBackground', foreground: 'text'},
  {background: 'chartSecondary', foreground: 'text'},
  {background: 'brand', foreground: 'onAccent'},
  {background: 'primary', foreground: 'onPrimary'},
];

/** Columns are equally wide, except where a long `header` would break in the middle of a name. */
const getColumnWidth = (header) =>
  Math.min(Math.max(header.length * HEADER_CHARACTER_WIDTH, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);

/** One column of the grid: `header`, then `renderCell(fellow, rowIndex)` for each of `fellows`. */
function GridColumn({header, fellows, renderCell, style}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Stack gap="xs" style={style}>
      {fellows.map((fellow, rowIndex) => (
        <Fragment key={fellow.key}>
          {rowIndex % ROWS_PER_HEADER === 0 && (
            <View style={[styles.header, {height: HEADER_HEIGHT * fontScale}]}>
              <Text variant="small" color="textMuted" align="center" numberOfLines={2}>
                {header}
              </Text>
            </View>
          )}
          <View style={[styles.row, {height: ROW_HEIGHT * Math.max(fontScale, 1)}]}>
            {renderCell(fellow, rowIndex)}
          </View>
        </Fragment>
      ))}
    </Stack>
  );
}

function CountCell({pairName, count, shade, onPress}) {
  const {colors} = useTheme();
  const {background, foreground} = count > 0 ? shade : EMPTY_SHADE;
  return (
    <Touchable
      label={`${pairName}: ${formatCount(count, 'case')}`}
      isDisabled={count === 0}
      onPress={onPress}
      style={[styles.cell, {backgroundColor: colors[background]}]}>
      <Text weight="semibold" color={foreground}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

const renderFullName = (fellow) => (
  <Text weight="semibold" numberOfLines={2}>
    {fellow.name}
  </Text>
);

const renderTotal = (fellow) => (
  <Text weight="semibold" align="center">
    {formatNumber(countBothRoles(fellow))}
  </Text>
);

/** On a phone, one narrow column holds both the fellow's surname and total. */
function CompactFellowColumn({fellows}) {
  const {fontScale} = useWindowDimensions();
  const width = `${Math.min(NAME_COLUMN_PERCENT * fontScale, MAX_NAME_COLUMN_PERCENT)}%`;
  const shortNames = shortenNames(fellows.map((fellow) => fellow.name));
  const renderCell = (fellow, rowIndex) => (
    <>
      <Text variant="caption" weight="semibold" numberOfLines={1}>
        {shortNames[rowIndex]}
      </Text>
      <Text variant="small" weight="regular" color="textMuted" numberOfLines={1}>
        {formatCount(countBothRoles(fellow), 'case')}
      </Text>
    </>
  );
  return <GridColumn fellows={fellows} renderCell={renderCell} style={{width}} />;
}

/** A heat map of cases. The fellows stay in place while the attendings scroll sideways. */
export function AttendingGrid({insights: {fellows, attendings}, onOpenCell}) {
  const isWide = useIsWideLayout();
  const {fontScale} = useWindowDimensions();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const headers = shortenNames(attendings.map((attending) => attending.name));
  const getShade = scaleQuantize([0, Math.max(...fellows.flatMap((fellow) => fellow.attendingCaseCounts))], SHADES);

  function renderAttendingColumn(attending, columnIndex) {
    const renderCell = (fellow) => (
      <CountCell
        pairName={`${fellow.name} with ${attending.name}`}
        count={fellow.attendingCaseCounts[columnIndex]}
        shade={getShade(fellow.attendingCaseCounts[columnIndex])}
        onPress={() => onOpenCell({fellowId: fellow.key, attendingKey: attending.key})}
      />
    );
    return (
      <GridColumn
        key={attending.key}
        header={headers[columnIndex]}
        fellows={fellows}
        renderCell={renderCell}
        style={[styles.attendingColumn, {width: getColumnWidth(headers[columnIndex]) * fontScale}]}
      />
    );
  }

  return (
    <Card title="Cases by attending" style={styles.card}>
      <Text variant="caption" color="textMuted">
        {formatCount(attendings.length, 'attending')}, busiest first. A count opens its cases.
        {Math.round(contentWidth) > Math.round(visibleWidth) && ' Scroll sideways for more.'}
      </Text>
      <View style={styles.grid}>
        {isWide ? (
          <GridColumn fellows={fellows} renderCell={renderFullName} style={styles.names} />
        ) : (
          <CompactFellowColumn fellows={fellows} />
        )}
        <ScrollView
          horizontal
          persistentScrollbar
          onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={(width) => setContentWidth(width)}
          contentContainerStyle={styles.attendingColumns}>
          {attendings.map(renderAttendingColumn)}
        </ScrollView>
        {isWide && <GridColumn header="Total" fellows={fellows} renderCell={renderTotal} style={styles.totals} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingBottom: SPACING.xs},
  grid: {flexDirection: 'row', gap: SPACING.xs},
  names: {width: '20%'},
  totals: {width: '9%'},
  attendingColumns: {flexGrow: 1, gap: SPACING.xs, paddingBottom: SPACING.md},
  attendingColumn: {flexGrow: 1},
  header: {justifyContent: 'flex-end', paddingBottom: 2},
  row: {justifyContent: 'center'},
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
});
