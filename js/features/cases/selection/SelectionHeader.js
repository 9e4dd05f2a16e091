import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Button, IconButton} from '../../../components/controls/Button';
import {Row} from '../../../components/layout/Layout';
import {formatNumber} from '../../../domain/text/formatting';
import {useIsWideLayout} from '../../../theme/theme';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';

/** All adds the `listedCases`, which are the results of the current search. */
export function SelectionHeader({selection: {selectedIds, setSelectedIds}, selectedCount, listedCases}) {
  const isWide = useIsWideLayout();
  const hasAll = listedCases.length > 0 && listedCases.every(({id}) => selectedIds.has(id));
  const selectAll = () => setSelectedIds(new Set([...selectedIds, ...listedCases.map(({id}) => id)]));
  return (
    <Row style={[styles.header, isWide && styles.wideHeader]}>
      <Row fill style={styles.start}>
        <IconButton label="Cancel selection" icon="close" color="text" onPress={() => setSelectedIds(null)} />
      </Row>
      <Text variant="heading" role="heading" aria-level={1} maxFontSizeMultiplier={1.5}>
        {selectedCount > 0 ? `${formatNumber(selectedCount)} selected` : 'Select cases'}
      </Text>
      <Row fill style={styles.end}>
        <Button
          label={hasAll ? 'None' : 'All'}
          accessibilityLabel={hasAll ? 'Select none' : 'Select all'}
          variant="text"
          onPress={hasAll ? () => setSelectedIds(new Set()) : selectAll}
          style={styles.button}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // As high as the header that it replaces.
  header: {minHeight: 68},
  wideHeader: {minHeight: 88, paddingTop: SPACING.xxl, paddingBottom: SPACING.md},
  start: {left: -SPACING.md},
  end: {justifyContent: 'flex-end', left: SPACING.sm},
  button: {minWidth: MIN_TOUCH_SIZE},
});
