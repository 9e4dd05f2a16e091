import {View} from 'react-native';
import {Text} from '../../components/content/Text';
import {Row, Stack} from '../../components/layout/Layout';
import {createStyleHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';

const STEP_NUMBERS = [1, 2, 3];

export function StepHeading({stepNumber, title, message}) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Row aria-hidden gap="xs" style={styles.segments}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
        ))}
      </Row>
      <Text variant="small" color="primary">
        Step {stepNumber} of {STEP_NUMBERS.length}
      </Text>
      <Text variant="subtitle" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Stack>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  segments: {marginBottom: SPACING.md},
  segment: {flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border},
  reachedSegment: {backgroundColor: colors.brand},
}));
