import {View} from 'react-native';
import {createStyleHook} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Card} from '../layout/Card';
import {Row, Stack} from '../layout/Layout';

function Cell({width, content}) {
  return (
    <Row wrap role="cell" fill={!width} style={{width}}>
      {typeof content === 'string' ? (
        <Stack fill>
          <Text color="textMuted">{content}</Text>
        </Stack>
      ) : (
        content
      )}
    </Row>
  );
}

/**
 * A card with a table of `records`, which have an `id`, for the wide layout.
 * Each of `columns` is `{title, width?, renderCell(record)}`. A column without `width` takes the remaining space,
 * and a cell that is a string is drawn as muted text.
 */
export function RecordTable({label, columns, records}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View role="table" aria-label={label}>
        <Row role="row" gap="lg" style={styles.header}>
          {columns.map(({title, width}) => (
            <Text
              key={title}
              role="columnheader"
              variant="caption"
              weight="semibold"
              color="textMuted"
              style={width ? {width} : styles.fill}>
              {title}
            </Text>
          ))}
        </Row>
        {records.map((record) => (
          <Row key={record.id} role="row" gap="lg" style={styles.row}>
            {columns.map(({title, width, renderCell}) => (
              <Cell key={title} width={width} content={renderCell(record)} />
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

/** The cell that names a record. */
export function TitleCell({leading, title, subtitle}) {
  return (
    <Row fill gap="md">
      {leading}
      <Stack fill gap="none">
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {paddingVertical: 0},
  header: {paddingVertical: SPACING.lg},
  row: {paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border},
  fill: {flex: 1},
}));
