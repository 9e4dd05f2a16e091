import {View} from 'react-native';
import {formatNumber} from '../../domain/text/formatting';
import {createStyleHook} from '../../theme/theme';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {Card} from '../layout/Card';
import {Row} from '../layout/Layout';

function CountCell({rowLabel, columnLabel, count, weight, onPress}) {
  const styles = useStyles();
  const label = `${columnLabel}: ${count}`;
  if (!onPress || count === 0) {
    return (
      <Text role="cell" aria-label={label} weight={weight} style={styles.count}>
        {formatNumber(count)}
      </Text>
    );
  }
  return (
    <View role="cell" style={styles.buttonCell}>
      <Touchable label={`${rowLabel}, ${label}`} onPress={onPress} style={styles.button}>
        <Text weight={weight} color="primary" style={styles.count}>
          {formatNumber(count)}
        </Text>
      </Touchable>
    </View>
  );
}

/**
 * A card with a table of counts. Each of `rows` is `{key, label, counts}`, with one count per column label.
 * With `onPressCount(rowKey, columnIndex)`, each count above 0 is a button.
 */
export function CountTable({title, columnLabels, rows, onPressCount}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View role="table" aria-label={title}>
        <Row role="row" gap="xs" style={styles.header}>
          <Text role="columnheader" variant="heading" style={styles.label}>
            {title}
          </Text>
          {columnLabels.map((label) => (
            <Text
              key={label}
              role="columnheader"
              variant="caption"
              weight="semibold"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              style={styles.count}>
              {label}
            </Text>
          ))}
        </Row>
        {rows.map(({key, label, counts}) => (
          <Row key={key} role="row" gap="xs" style={styles.row}>
            <Text role="rowheader" style={styles.label}>
              {label}
            </Text>
            {counts.map((count, index) => (
              <CountCell
                key={columnLabels[index]}
                rowLabel={label}
                columnLabel={columnLabels[index]}
                count={count}
                weight={index === 0 ? 'semibold' : 'regular'}
                onPress={onPressCount && (() => onPressCount(key, index))}
              />
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {paddingBottom: SPACING.xs},
  header: {paddingBottom: SPACING.md},
  row: {paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border},
  buttonCell: {marginVertical: -SPACING.md},
  button: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE},
  label: {flex: 1},
  count: {minWidth: 62, textAlign: 'right'},
}));
