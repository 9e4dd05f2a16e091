import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Stack} from '../layout/Layout';

/** The content of a cell with two lines. */
export function TitleCell({leading, title, subtitle, weight = 'semibold', subtitleLineCount = 2}) {
  return (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Stack fill gap="none">
        <Text weight={weight} numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({leading: {marginRight: SPACING.xs}});
