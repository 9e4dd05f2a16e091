import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {Grid, Row, Stack} from '../../../components/layout/Layout';
import {listRequirementChanges} from '../../../domain/caseImport/requirementChanges';
import {STARTER_TARGETS_NOTICE} from '../../../domain/progress/requirements';
import {formatNumber} from '../../../domain/text/formatting';
import {selectFellowship} from '../../../sync/accountSelectors';
import {selectFigures} from '../../../sync/figureSelectors';
import {useIsWideLayout} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';

function RequirementChange({change: {label, count, addedCount, minimum}}) {
  const [before, after, target] = [count, count + addedCount, minimum].map(formatNumber);
  const isMet = count + addedCount >= minimum;
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${before} now, ${after} of ${target} after the import`}
      gap="xs">
      <Row spread wrap>
        <Text style={styles.label}>{label}</Text>
        <Text variant="caption" color="textMuted">
          {before} → <Text weight="bold">{after}</Text> / {target}
        </Text>
      </Row>
      <ProgressBar fraction={isMet ? 1 : (count + addedCount) / minimum} color={isMet ? 'success' : undefined} />
    </Stack>
  );
}

/** Each requirement's count before and after importing `rows`. Those that do not change show if `isExpanded`. */
export function RequirementChanges({rows, isExpanded, onChangeExpanded}) {
  const isWide = useIsWideLayout();
  const {requirements} = useSelector(selectFigures);
  const {requirementsConfirmed} = useSelector(selectFellowship);
  const changes = useMemo(() => listRequirementChanges(requirements, rows), [requirements, rows]);
  const increases = changes.filter(({addedCount}) => addedCount > 0);
  const shownChanges = isExpanded ? changes : increases;
  const toggle = increases.length < changes.length && (
    <Button
      variant="text"
      label={isExpanded ? 'Show changed' : 'Show all'}
      onPress={() => onChangeExpanded(!isExpanded)}
      style={styles.toggle}
    />
  );
  return (
    <Card title="After this import" action={toggle}>
      {shownChanges.length === 0 ? (
        <Text color="textMuted">No requirement’s count changes.</Text>
      ) : (
        <Grid columnCount={isWide ? 2 : 1} gap={isWide ? 'lg' : 'md'}>
          {shownChanges.map((change) => (
            <RequirementChange key={change.key} change={change} />
          ))}
        </Grid>
      )}
      {!requirementsConfirmed && (
        <Text variant="caption" color="textMuted">
          {STARTER_TARGETS_NOTICE}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
  toggle: {marginVertical: -SPACING.md, marginRight: -SPACING.sm},
});
