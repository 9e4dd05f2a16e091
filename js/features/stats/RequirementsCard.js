import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/content/Text';
import {PillGroup} from '../../components/controls/Pill';
import {Touchable} from '../../components/controls/Touchable';
import {Card} from '../../components/layout/Card';
import {RECENT_DAY_COUNT} from '../../domain/progress/projection';
import {REQUIREMENT_BODIES, STARTER_TARGETS_NOTICE} from '../../domain/progress/requirements';
import {RADII, SPACING} from '../../theme/tokens';
import {RequirementBar} from './RequirementBar';

export function StarterTargetsNotice({fellowship, ...props}) {
  return (
    !fellowship.requirementsConfirmed && (
      <Text variant="caption" color="textMuted" {...props}>
        {STARTER_TARGETS_NOTICE}
      </Text>
    )
  );
}

export function RequirementNotes({fellowship}) {
  return (
    <>
      <Text variant="caption" color="textMuted">
        The mark on a bar is an even pace. Pace uses the primary count. A projection continues the rate of the last{' '}
        {RECENT_DAY_COUNT} training days.
      </Text>
      <StarterTargetsNotice fellowship={fellowship} />
    </>
  );
}

export const RequirementsCard = memo(({requirements, fellowship, chosenBody, onChooseBody, onOpenRequirement}) => {
  // A director can remove every requirement of a body.
  const bodies = REQUIREMENT_BODIES.filter((name) => requirements.some((progress) => progress.body === name));
  const body = bodies.includes(chosenBody) ? chosenBody : bodies[0];
  const bodyOptions = bodies.map((name) => ({value: name, label: name}));
  return (
    <Card
      title="Requirements"
      action={<PillGroup label="Requirement set" options={bodyOptions} value={body} onChange={onChooseBody} />}>
      <View>
        {requirements
          .filter((progress) => progress.body === body)
          .map((progress) => (
            <Touchable key={progress.key} onPress={() => onOpenRequirement(progress)} style={styles.requirement}>
              <RequirementBar progress={progress} fellowship={fellowship} hasChevron={Boolean(onOpenRequirement)} />
            </Touchable>
          ))}
      </View>
      <RequirementNotes fellowship={fellowship} />
    </Card>
  );
});

const styles = StyleSheet.create({
  requirement: {marginHorizontal: -SPACING.sm, padding: SPACING.sm, borderRadius: RADII.field},
});
