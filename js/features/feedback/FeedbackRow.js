import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Avatar} from '../../components/Thumbnail';
import {Touchable} from '../../components/Touchable';
import {joinDetails} from '../../domain/formatting';
import {CASE_ROLE_LABELS} from '../../domain/labels';
import {SPACING} from '../../theme/tokens';
import {FeedbackContent} from './FeedbackContent';

/** A request in a list, under the name of the other person. `detail` extends the line that describes the case. */
export function FeedbackRow({request, personName, detail, badge, onPress}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Avatar name={personName} />
      <Stack fill gap="sm">
        <Row>
          <Stack fill gap="none">
            <Text weight="semibold">{personName}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(request.procedureName, CASE_ROLE_LABELS[request.role], detail)}
            </Text>
          </Stack>
          {badge || (onPress && <Icon name="chevron-right" color="textMuted" />)}
        </Row>
        <FeedbackContent request={request} />
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
