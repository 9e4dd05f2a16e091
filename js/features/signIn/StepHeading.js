import {StyleSheet} from 'react-native';
import {Text} from '../../components/content/Text';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Stack} from '../../components/layout/Layout';
import {SPACING} from '../../theme/tokens';

export function StepHeading({icon, heading, message}) {
  return (
    <Stack gap="sm" style={styles.heading}>
      {icon && <Thumbnail icon={icon} />}
      <Text variant="subtitle" role="heading" aria-level={2}>
        {heading}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: SPACING.sm}});
