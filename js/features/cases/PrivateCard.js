import {StyleSheet} from 'react-native';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {COMPLICATION_LABELS} from '../../domain/text/labels';
import {SPACING} from '../../theme/tokens';

/** The complications and private note of the user's own case. It renders nothing if there are none. */
export function PrivateCard({record: {complicationKeys, privateNote}}) {
  if (complicationKeys.length === 0 && !privateNote) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Icon name="lock-outline" size={16} color="textMuted" />
        <Text variant="caption" weight="semibold" color="textMuted" role="heading" aria-level={2}>
          Only you can see this
        </Text>
      </Row>
      {complicationKeys.length > 0 && (
        <Row wrap gap="xs">
          {complicationKeys.map((key) => (
            <Badge key={key} tone="warning" label={COMPLICATION_LABELS[key]} />
          ))}
        </Row>
      )}
      {Boolean(privateNote) && <Text selectable>{privateNote}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm}});
