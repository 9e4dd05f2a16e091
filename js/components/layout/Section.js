import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Button} from '../controls/Button';
import {Row, Stack} from './Layout';

/** A heading above `children`. `action` is `{label, onPress}`. */
export function Section({title, action, children}) {
  return (
    <Stack gap={action ? 'none' : 'md'} style={!action && styles.withoutAction}>
      <Row spread>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  withoutAction: {paddingTop: 10},
  title: {flexShrink: 1},
  action: {marginRight: -SPACING.sm},
});
