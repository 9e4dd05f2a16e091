import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {StatTile} from '../../components/charts/StatTile';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Card} from '../../components/layout/Card';
import {Grid, Stack} from '../../components/layout/Layout';
import {formatCount} from '../../domain/text/formatting';
import {useIsNarrowLayout} from '../../theme/layout';
import {RADII, SPACING, TONES} from '../../theme/tokens';
import {TotalCard} from './TotalCard';

const buildPressHandler = (onOpenStats, requirementKey) => onOpenStats && (() => onOpenStats(requirementKey));

const CountTile = memo(({requirementKey, onOpenStats, ...props}) => (
  <StatTile {...props} onPress={buildPressHandler(onOpenStats, requirementKey)} />
));

const StreakTile = memo(({label, value, icon, tone, onOpenStats}) => {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card label={`${value} ${label}`} onPress={buildPressHandler(onOpenStats)} style={styles.streakTile}>
      {isNarrow ? <Icon name={icon} color={TONES[tone].foreground} /> : <Thumbnail icon={icon} tone={tone} />}
      <Stack fill gap="none">
        <Text weight="semibold">{value}</Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Stack>
    </Card>
  );
});

/** One fellow's headline figures, for the fellow and for staff. Without `onOpenStats`, the tiles are not buttons. */
export function FigureTiles({figures, fellowship, hasZeroStreaks = true, onOpenStats}) {
  const streaks = [
    {label: 'Daily streak', count: figures.dailyStreak, unit: 'day', icon: 'fire', tone: 'warning'},
    {label: 'Weekly streak', count: figures.weeklyStreak, unit: 'week', icon: 'calendar-check-outline', tone: 'brand'},
  ].filter(({count}) => count > 0 || hasZeroStreaks);
  return (
    <Stack>
      <TotalCard figures={figures} fellowship={fellowship} onPress={buildPressHandler(onOpenStats)} />
      <Grid columnCount={3}>
        <CountTile
          label="Primary PPV"
          value={figures.primaryPpvCount}
          requirementKey="vitrectomy"
          onOpenStats={onOpenStats}
        />
        <CountTile
          label="Primary SB"
          value={figures.primarySbCount}
          requirementKey="scleral_buckle"
          onOpenStats={onOpenStats}
        />
        <CountTile
          label="Injections"
          value={figures.injections.total}
          requirementKey="injection"
          onOpenStats={onOpenStats}
        />
      </Grid>
      {streaks.length > 0 && (
        <Grid columnCount={streaks.length}>
          {streaks.map(({count, unit, ...props}) => (
            <StreakTile key={unit} {...props} value={formatCount(count, unit)} onOpenStats={onOpenStats} />
          ))}
        </Grid>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  streakTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
