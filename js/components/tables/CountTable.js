import {View} from 'react-native';
import {formatNumber} from '../../domain/text/formatting';
import {createStyleHook} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Layout';

/** A card with a table of counts. Each of `rows` is `{key, label, counts}`, with one count per column label. */
export function CountTable({title, columnLabels, rows}) {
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
              <Text
                key={columnLabels[index]}
                role="cell"
                aria-label={`${columnLabels[index]}: ${count}`}
                weight={index === 0 ? 'semibold' : 'regular'}
                style={styles.count}>
                {formatNumber(count)}
              </Text>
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
  label: {flex: 1},
  count: {minWidth: 62, textAlign: 'right'},
}));
