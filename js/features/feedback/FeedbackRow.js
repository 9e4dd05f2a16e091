import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Avatar} from '../../components/content/Thumbnail';
import {Touchable} from '../../components/controls/Touchable';
import {Row, Stack} from '../../components/layout/Layout';
import {describeRequestedOperation} from '../../domain/feedback/requests';
import {joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';
import {useIsNarrowLayout} from '../../theme/layout';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {FeedbackContent} from './FeedbackContent';

function describeCase(request, detail) {
  if (!detail) {
    return describeRequestedOperation(request);
  }
  const {role, ...operation} = request;
  return `${describeRequestedOperation(operation)}\n${joinDetails(CASE_ROLE_LABELS[role], detail)}`;
}

/**
 * A request in a list, under the name of the other person. `detail` shares a second line with the role.
 * In the wide layout, a row that `isFullWidth` has the note and the answer in a second column.
 */
export function FeedbackRow({request, personName, detail, badge, isFullWidth = false, onPress}) {
  const hasColumns = useIsWideLayout() && isFullWidth;
  const hasAvatar = !useIsNarrowLayout();
  const Container = onPress ? Touchable : View;
  const content = <FeedbackContent request={request} />;
  return (
    <Container onPress={onPress} style={[styles.row, hasColumns && styles.centered]}>
      {hasAvatar && <Avatar name={personName} />}
      <Stack fill gap="sm">
        <Stack gap={badge ? 'xs' : 'none'}>
          <Row wrap spread gap="xs">
            <Text weight="semibold" style={styles.name}>
              {personName}
            </Text>
            {badge}
          </Row>
          <Text variant="caption" color="textMuted">
            {describeCase(request, detail)}
          </Text>
        </Stack>
        {!hasColumns && content}
      </Stack>
      {hasColumns && <View style={styles.contentColumn}>{content}</View>}
      {onPress && <Icon name="chevron-right" color="textMuted" style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  centered: {alignItems: 'center'},
  name: {flexShrink: 1},
  contentColumn: {flex: 1.5, marginLeft: SPACING.md},
  chevron: {alignSelf: 'center', marginLeft: -SPACING.sm, marginRight: -SPACING.xs},
});
