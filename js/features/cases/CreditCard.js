import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Text} from '../../components/content/Text';
import {Touchable} from '../../components/controls/Touchable';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {joinRequirementLabels, listCreditedRequirements} from '../../domain/cases/credit';
import {isCaseCounted, STARTER_TARGETS_NOTICE} from '../../domain/progress/requirements';
import {formatNumber} from '../../domain/text/formatting';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectFigures} from '../../sync/figureSelectors';
import {selectIsLogComplete} from '../../sync/statusSelectors';
import {RADII, SPACING} from '../../theme/tokens';

function RequirementRow({progress: {key, label, count, minimum, fraction, expectedCount, isMet}}) {
  const openScreen = useOpenScreen();
  return (
    <Touchable onPress={() => openScreen('Requirement', {requirementKey: key})} style={styles.row}>
      <Row spread>
        <Text style={styles.label}>{label}</Text>
        <Text variant="caption" color="textMuted">
          <Text weight="semibold">{formatNumber(count)}</Text> / {formatNumber(minimum)}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} markFraction={isMet ? 0 : expectedCount / minimum} />
    </Touchable>
  );
}

function Footnote({children}) {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

/** The requirements that the case `record` counts toward, with their progress. */
export const CreditCard = memo(({record, procedure}) => {
  const {programId, requirementsConfirmed} = useSelector(selectFellowship);
  const {requirements} = useSelector(selectFigures);
  const isLogComplete = useSelector(selectIsLogComplete);
  // The figures cover only the current program, and are too low until the whole log has downloaded.
  if (record.programId !== programId || !isLogComplete) {
    return null;
  }
  const credited = listCreditedRequirements(requirements, procedure, record.stepKeys);
  const counted = credited.filter((requirement) => isCaseCounted(requirement, record, procedure));
  const primaryOnly = credited.filter((requirement) => !counted.includes(requirement));
  return (
    <Card title="Counts toward" style={styles.card}>
      <View>
        {counted.map((progress) => (
          <RequirementRow key={progress.key} progress={progress} />
        ))}
        {counted.length === 0 && <Text>Your total cases</Text>}
      </View>
      {primaryOnly.length > 0 && (
        <Footnote>Only primary cases count toward {joinRequirementLabels(primaryOnly)}.</Footnote>
      )}
      {counted.length > 0 && !requirementsConfirmed && <Footnote>{STARTER_TARGETS_NOTICE}</Footnote>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.md},
  row: {
    gap: 6,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.field,
  },
  label: {flexShrink: 1},
});
