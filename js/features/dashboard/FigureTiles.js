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

function StreakTile({label, value, icon, tone, onPress}) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card label={`${value} ${label}`} onPress={onPress} style={styles.streakTile}>
      {isNarrow ? <Icon name={icon} color={TONES[tone].foreground} /> : <Thumbnail icon={icon} tone={tone} />}
      <Stack fill gap="none">
        <Text weight="semibold">{value}</Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

/** One fellow's headline figures, for the fellow and for staff. Without `onOpenStats`, the tiles are not buttons. */
export function FigureTiles({figures, fellowship, hasZeroStreaks = true, onOpenStats}) {
  const buildPressHandler = (requirementKey) => onOpenStats && (() => onOpenStats(requirementKey));
  const onPress = buildPressHandler();
  const streaks = [
    {label: 'Daily streak', count: figures.dailyStreak, unit: 'day', icon: 'fire', tone: 'warning'},
    {label: 'Weekly streak', count: figures.weeklyStreak, unit: 'week', icon: 'calendar-check-outline', tone: 'brand'},
  ].filter(({count}) => count > 0 || hasZeroStreaks);
  return (
    <Stack>
      <TotalCard figures={figures} fellowship={fellowship} onPress={onPress} />
      <Grid columnCount={3}>
        <StatTile label="Primary PPV" value={figures.primaryPpvCount} onPress={buildPressHandler('vitrectomy')} />
        <StatTile label="Primary SB" value={figures.primarySbCount} onPress={buildPressHandler('scleral_buckle')} />
        <StatTile label="Injections" value={figures.injections.total} onPress={buildPressHandler('injection')} />
      </Grid>
      {streaks.length > 0 && (
        <Grid columnCount={streaks.length}>
          {streaks.map(({count, unit, ...props}) => (
            <StreakTile key={unit} {...props} value={formatCount(count, unit)} onPress={onPress} />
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
