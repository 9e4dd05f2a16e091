import {View} from 'react-native';
import {Text} from '../../../components/content/Text';
import {GradientBackground} from '../../../components/layout/GradientBackground';
import {Row, Stack} from '../../../components/layout/Layout';
import {createStyleHook} from '../../../theme/theme';
import {RADII, SPACING} from '../../../theme/tokens';

const ILLUSTRATION_ROWS = [
  ['Date', 'Procedure', 'Role'],
  ['Jul 14', 'PPV/SB', 'Surgeon'],
  ['Jul 15', '67042', 'Assist'],
];

function SpreadsheetIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.spreadsheet}>
      {ILLUSTRATION_ROWS.map((cells, rowIndex) => (
        <Row key={cells[0]} gap="none" style={rowIndex === 0 ? styles.headerRow : styles.bodyRow}>
          {cells.map((cell, columnIndex) => (
            <View key={cell} style={[styles.cell, columnIndex > 0 && styles.innerCell]}>
              <Text
                variant="caption"
                weight={rowIndex === 0 ? 'semibold' : 'regular'}
                color={rowIndex === 0 ? 'primary' : 'text'}
                numberOfLines={1}
                allowFontScaling={false}>
                {cell}
              </Text>
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

export function ImportIntroduction() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <GradientBackground />
      <Stack gap="lg" style={styles.content}>
        <Stack gap="xs">
          <Text variant="subtitle" color="onGradient" role="heading" aria-level={2}>
            Bring your log with you
          </Text>
          <Text color="onGradientMuted">
            Choose an Excel or CSV file, and your past cases, injections and lasers count toward your requirements.
          </Text>
        </Stack>
        <SpreadsheetIllustration />
      </Stack>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.gradientEnd},
  content: {padding: SPACING.lg},
  spreadsheet: {overflow: 'hidden', borderRadius: RADII.field, backgroundColor: colors.surface},
  headerRow: {backgroundColor: colors.selectedBackground},
  bodyRow: {borderTopWidth: 1, borderTopColor: colors.border},
  cell: {flex: 1, padding: SPACING.sm},
  innerCell: {borderLeftWidth: 1, borderLeftColor: colors.border},
}));
