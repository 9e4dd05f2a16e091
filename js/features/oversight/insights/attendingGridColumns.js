import {scaleQuantize} from 'd3-scale';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Stack} from '../../../components/layout/Layout';
import {countBothRoles} from '../../../domain/progress/logSummary';
import {shortenNames} from '../../../domain/text/attendingNames';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {useTheme} from '../../../theme/theme';

// Sizes at the default text size.
const MIN_COLUMN_WIDTH = 68;
const MAX_COLUMN_WIDTH = 120;
const HEADER_CHARACTER_WIDTH = 7.5;

const EMPTY_SHADE = {background: 'background', foreground: 'textMuted'};
const SHADES = [
  {background: 'selectedBackground', foreground: 'text'},
  {background: 'chartSecondary', foreground: 'text'},
  {background: 'brand', foreground: 'onAccent'},
  {background: 'primary', foreground: 'onPrimary'},
];

/** Columns are equally wide, except where a long `title` would break in the middle of a name. */
const getColumnWidth = (title) =>
  Math.min(Math.max(title.length * HEADER_CHARACTER_WIDTH, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);

function ColumnTitle({title, align = 'center'}) {
  return (
    <Text variant="small" color="textMuted" align={align} numberOfLines={2} style={styles.fill}>
      {title}
    </Text>
  );
}

function ShadedCount({pairName, count, shade, onPress}) {
  const {colors} = useTheme();
  const {background, foreground} = count > 0 ? shade : EMPTY_SHADE;
  return (
    <Touchable
      label={`${pairName}: ${formatCount(count, 'case')}`}
      isDisabled={count === 0}
      onPress={onPress}
      style={[styles.count, {backgroundColor: colors[background]}]}>
      <Text weight="semibold" color={foreground}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

export const NAME_COLUMN = {
  title: 'Fellow',
  flex: 1,
  header: <ColumnTitle title="Fellow" align="left" />,
  renderCell: ({name}) => (
    <Text weight="semibold" numberOfLines={2} style={styles.fill}>
      {name}
    </Text>
  ),
};

/** On a phone, one narrow column holds both the fellow's surname and total. */
export const COMPACT_NAME_COLUMN = {
  ...NAME_COLUMN,
  renderCell: (fellow) => (
    <Stack fill gap="none">
      <Text variant="caption" weight="semibold" numberOfLines={1}>
        {fellow.shortName}
      </Text>
      <Text variant="small" weight="regular" color="textMuted" numberOfLines={1}>
        {formatCount(countBothRoles(fellow), 'case')}
      </Text>
    </Stack>
  ),
};

export const TOTAL_COLUMN = {
  title: 'Total',
  flex: 1,
  header: <ColumnTitle title="Total" />,
  renderCell: (fellow) => (
    <Text weight="semibold" align="center" style={styles.fill}>
      {formatNumber(countBothRoles(fellow))}
    </Text>
  ),
};

export function buildAttendingColumns({fellows, attendings}, onOpenCell) {
  const titles = shortenNames(attendings.map((attending) => attending.name));
  const getShade = scaleQuantize([0, Math.max(...fellows.flatMap((fellow) => fellow.attendingCaseCounts))], SHADES);
  return attendings.map((attending, index) => ({
    key: attending.key,
    title: titles[index],
    width: getColumnWidth(titles[index]),
    style: styles.attendingColumn,
    header: <ColumnTitle title={titles[index]} />,
    renderCell: (fellow) => (
      <ShadedCount
        pairName={`${fellow.name} with ${attending.name}`}
        count={fellow.attendingCaseCounts[index]}
        shade={getShade(fellow.attendingCaseCounts[index])}
        onPress={() => onOpenCell({fellowId: fellow.id, attendingKey: attending.key})}
      />
    ),
  }));
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  attendingColumn: {flexGrow: 1},
  count: {flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: 10},
});
