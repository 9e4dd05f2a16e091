import {scaleLinear} from 'd3-scale';
import {View} from 'react-native';
import {LegendItem} from '../../../components/charts/LegendItem';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Card} from '../../../components/layout/Card';
import {Row, Stack} from '../../../components/layout/Layout';
import {formatPrimaryShare} from '../../../domain/progress/insights';
import {countBothRoles} from '../../../domain/progress/logSummary';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {createStyleHook} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';

function RoleBar({row, getWidthPercent}) {
  const styles = useStyles();
  const {name, primary, assisting} = row;
  const total = countBothRoles(row);
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${name}: ${formatCount(total, 'case')}, ${primary} primary, ${assisting} assisting`}
      gap="sm">
      <Row wrap spread gap="xs">
        <Text weight="medium" style={styles.name}>
          {name}
        </Text>
        <Row>
          {total > 0 && (
            <Text variant="caption" color="textMuted">
              {formatPrimaryShare(row)} primary
            </Text>
          )}
          <Text weight="semibold">{formatNumber(total)}</Text>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${getWidthPercent(total)}%`}]}>
          <View style={[styles.primary, {flex: primary}]} />
          <View style={[styles.assisting, {flex: assisting}]} />
        </View>
      </View>
    </Stack>
  );
}

/** One bar for each of `rows`, split into primary and assisting. At least one row has a case. */
export function RoleBarsCard({title, rows, onOpenRow}) {
  const styles = useStyles();
  const getWidthPercent = scaleLinear([0, Math.max(...rows.map(countBothRoles))], [0, 100]);
  const Container = onOpenRow ? Touchable : View;
  const legend = (
    <Row>
      <LegendItem color="chartPrimary" label="Primary" />
      <LegendItem color="chartSecondary" label="Assisting" />
    </Row>
  );
  return (
    <Card title={title} action={legend} style={styles.card}>
      {rows.map((row) => (
        <Container key={row.key} onPress={onOpenRow && (() => onOpenRow(row))} style={styles.row}>
          <RoleBar row={row} getWidthPercent={getWidthPercent} />
        </Container>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {gap: SPACING.xs},
  row: {marginHorizontal: -SPACING.sm, padding: SPACING.sm, borderRadius: RADII.field},
  name: {flexShrink: 1},
  track: {borderRadius: RADII.pill, backgroundColor: colors.background},
  bar: {flexDirection: 'row', height: 10, overflow: 'hidden', borderRadius: RADII.pill},
  primary: {backgroundColor: colors.chartPrimary},
  assisting: {backgroundColor: colors.chartSecondary},
}));
