import {Text} from '../../components/content/Text';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {SkeletonBlock} from '../../components/status/Skeleton';
import {ACTIVITY_LABELS} from '../../domain/activities/activities';
import {formatNumber} from '../../domain/text/formatting';
import {createStyleHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';

export const ACTIVITY_ICONS = {
  injection: 'needle',
  laser: 'flare',
  diagnostic: 'eye-outline',
  didactic: 'school-outline',
  conference: 'account-group-outline',
  presentation: 'presentation',
  publication: 'file-document-outline',
};

/** `count` is null until the whole log has downloaded. */
export function ActivityTile({type, count, isHighlighted, onPress}) {
  const styles = useStyles();
  const color = isHighlighted ? 'primary' : 'text';
  const name = count === null ? ACTIVITY_LABELS[type] : `${formatNumber(count)} ${ACTIVITY_LABELS[type]}`;
  return (
    <Card label={`${name}. Log one`} onPress={onPress} style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Row spread wrap gap="xs">
        <Thumbnail icon={ACTIVITY_ICONS[type]} />
        {count === null ? (
          <SkeletonBlock width={40} height={24} />
        ) : (
          <Text variant={count < 1000 ? 'title' : 'subtitle'} weight="bold" color={color}>
            {formatNumber(count)}
          </Text>
        )}
      </Row>
      <Text weight="semibold" color={color}>
        {ACTIVITY_LABELS[type]}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {flexGrow: 1, gap: SPACING.lg, borderRadius: RADII.tile, borderWidth: 1, borderColor: colors.surface},
  highlighted: {borderColor: colors.brand, backgroundColor: colors.selectedBackground},
}));
