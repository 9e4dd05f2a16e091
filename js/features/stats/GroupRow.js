import {StyleSheet, View} from 'react-native';
import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {AnimatedCount} from '../../components/charts/AnimatedCount';
import {Text} from '../../components/content/Text';
import {Touchable} from '../../components/controls/Touchable';
import {Row, Stack} from '../../components/layout/Layout';
import {useIsTextLarge} from '../../theme/layout';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';

/** A procedure group's drawing, name and "`count` of `total`", above `children`. `label` is its text equivalent. */
export function GroupRow({group: {key, name}, count, total, label, onPress, children}) {
  const isStacked = useIsTextLarge();
  const content = (
    <>
      <GroupThumbnail group={key} size={36} />
      <Stack fill gap="xs">
        <Row wrap={isStacked} style={styles.heading}>
          <Text style={isStacked ? styles.stackedName : styles.name}>{name}</Text>
          <Text variant="caption" color="textMuted">
            <Text weight="semibold">
              <AnimatedCount count={count} />
            </Text>
            {' of '}
            <AnimatedCount count={total} />
          </Text>
        </Row>
        {children}
      </Stack>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADII.field,
  },
  heading: {rowGap: 0},
  name: {flex: 1},
  stackedName: {width: '100%'},
});
