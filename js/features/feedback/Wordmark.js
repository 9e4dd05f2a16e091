import {StyleSheet} from 'react-native';
import {Logo} from '../../components/content/Logo';
import {Text} from '../../components/content/Text';
import {Row} from '../../components/layout/Layout';
import {SPACING} from '../../theme/tokens';

/** Names the app in the header of a page that opens from a mailed link. */
export function Wordmark() {
  return (
    <Row gap="xs" style={styles.wordmark}>
      <Logo size={24} color="brand" />
      <Text weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
        Plana
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({wordmark: {paddingRight: SPACING.sm}});
