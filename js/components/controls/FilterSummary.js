import {StyleSheet} from 'react-native';
import {joinDetails} from '../../domain/text/formatting';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';
import {Button} from './Button';

/** The line below a row of filter pills: an optional `status`, the `labels` of the active filters, and Clear. */
export function FilterSummary({status, labels, onClear}) {
  return (
    <Row style={styles.row}>
      {Boolean(status) && (
        <Text role="status" weight="semibold">
          {status}
        </Text>
      )}
      <Text variant="caption" color="textMuted" style={styles.labels}>
        {joinDetails(...labels)}
      </Text>
      <Button label="Clear" variant="text" onPress={onClear} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: -SPACING.sm, marginBottom: -SPACING.md, marginRight: -SPACING.sm},
  labels: {flex: 1},
});
