import {StyleSheet} from 'react-native';
import {AnimatedCount} from '../../../components/charts/AnimatedCount';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Layout';
import {lowercaseLabel} from '../../../domain/cases/credit';
import {PROGRAM_BODY} from '../../../domain/operations/requirementKeys';
import {isActivityOnly} from '../../../domain/progress/pace';
import {describeCountedRoles} from '../../../domain/progress/requirements';
import {formatNumber} from '../../../domain/text/formatting';
import {RADII, SPACING} from '../../../theme/tokens';
import {PaceBadge} from '../PaceBadge';
import {CurveChart} from './CurveChart';
import {RequirementPills} from './RequirementPills';

/** "Primary vitrectomy", "Primary RD repair" or "Didactics". A name that a director typed keeps its case. */
function getTitle(progress) {
  const {label, role, body} = progress;
  if (role === 'any' || isActivityOnly(progress)) {
    return label;
  }
  return body === PROGRAM_BODY ? `${label} as primary` : `Primary ${lowercaseLabel(label)}`;
}

/** The curve of `progress`, one of the requirements of `figures`, with a pill for each. `children` end the card. */
export function CurveCard({
  progress,
  figures,
  fellowship,
  earlierCurves,
  onChooseRequirement,
  onOpenRequirement,
  children,
}) {
  const {key, count, minimum, assistingCount} = progress;
  const title = getTitle(progress);
  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Touchable
          label={`${title}: ${formatNumber(count)} of ${formatNumber(minimum)}`}
          onPress={() => onOpenRequirement(progress)}
          style={styles.headline}>
          <Text variant="caption" color="textMuted">
            {title}
          </Text>
          <Row gap="none" style={styles.countRow}>
            <Text variant="caption" color="textMuted">
              <Text variant="title">
                <AnimatedCount key={key} count={count} />
              </Text>
              {` of ${formatNumber(minimum)}`}
            </Text>
            <Icon name="chevron-right" size={18} color="textMuted" style={styles.chevron} />
          </Row>
        </Touchable>
        <PaceBadge progress={progress} hasStarted={figures.hasStarted} />
      </Row>
      <CurveChart progress={progress} fellowship={fellowship} date={figures.date} earlierCurves={earlierCurves} />
      <RequirementPills requirements={figures.requirements} value={key} onChange={onChooseRequirement} />
      {assistingCount > 0 && (
        <Text variant="caption" color="textMuted">
          {describeCountedRoles(progress)}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, overflow: 'hidden'},
  headline: {flexShrink: 1, margin: -SPACING.xs, padding: SPACING.xs, borderRadius: RADII.field},
  countRow: {alignItems: 'flex-end'},
  chevron: {marginBottom: 3},
});
