import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedNumber} from '../../components/charts/useAnimatedNumber';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {formatShare} from '../../domain/progress/insights';
import {countBothRoles, sumRoleCounts} from '../../domain/progress/logSummary';
import {formatNumber, joinDetails} from '../../domain/text/formatting';
import {useTheme} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {GroupRow} from './GroupRow';

function BarSegment({fraction, color, style}) {
  const width = `${useAnimatedNumber(fraction) * 100}%`;
  return fraction > 0 && <View style={[styles.segment, {width, backgroundColor: color}, style]} />;
}

const CaseMixRow = memo(({groupKey, title, primary, assisting, maxCount, onOpenCases}) => {
  const color = useTheme().groupColors[groupKey];
  const count = primary + assisting;
  return (
    <GroupRow
      group={{key: groupKey, name: title}}
      count={primary}
      total={count}
      label={`${title}: ${formatNumber(primary)} of ${formatNumber(count)} as primary`}
      onPress={onOpenCases && (() => onOpenCases({group: groupKey}))}>
      <View style={styles.bar}>
        <BarSegment fraction={primary / maxCount} color={color} />
        <BarSegment fraction={assisting / maxCount} color={color} style={styles.assisting} />
      </View>
    </GroupRow>
  );
});

/** The primary and assisting cases of `groups`, which are largest first. `hasShares` adds each one's share of all. */
export const CaseMixCard = memo(({groups, hasShares = false, onOpenCases}) => {
  const maxCount = countBothRoles(groups[0]);
  const totalCount = countBothRoles(sumRoleCounts(groups));
  const legend = (
    <Text variant="caption" color="textMuted">
      Primary of all
    </Text>
  );
  return (
    <Card title="Case mix" action={legend} style={styles.card}>
      <View>
        {groups.map(({key, name, primary, assisting}) => (
          <CaseMixRow
            key={key}
            groupKey={key}
            title={joinDetails(name, hasShares && formatShare(primary + assisting, totalCount))}
            primary={primary}
            assisting={assisting}
            maxCount={maxCount}
            onOpenCases={onOpenCases}
          />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.md},
  bar: {flexDirection: 'row', gap: 2, marginTop: 2},
  segment: {flexShrink: 1, minWidth: 4, height: 8, borderRadius: RADII.pill},
  assisting: {opacity: 0.26},
});
