import {StyleSheet, View} from 'react-native';
import {LegendItem} from '../../../components/charts/LegendItem';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Layout';
import {formatShare} from '../../../domain/progress/insights';
import {countBothRoles} from '../../../domain/progress/logSummary';
import {formatNumber} from '../../../domain/text/formatting';
import {useTheme} from '../../../theme/theme';

const CATEGORY_COLORS = {
  PPV: 'chartPrimary',
  SB: 'brand',
  injection: 'chartSecondary',
  laser: 'accent',
  other: 'chartNeutral',
};

export function CaseMixCard({insights: {categories, cases}}) {
  const {colors} = useTheme();
  const segments = categories.map((row) => ({...row, count: countBothRoles(row), color: CATEGORY_COLORS[row.key]}));
  return (
    <Card title="Case mix">
      <Row aria-hidden gap="xs">
        {segments.map(({key, count, color}) => (
          <View key={key} style={[styles.segment, {flex: count, backgroundColor: colors[color]}]} />
        ))}
      </Row>
      <Row wrap gap="md">
        {segments.map(({key, name, count, color}) => (
          <LegendItem
            key={key}
            color={color}
            label={`${name} ${formatShare(count, countBothRoles(cases))} (${formatNumber(count)})`}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: {minWidth: 4, height: 32, borderRadius: 8},
});
