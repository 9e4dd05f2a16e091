import {StyleSheet} from 'react-native';
import {Columns, Stack} from '../../components/layout/Layout';
import {SkeletonBlock, SkeletonRows} from '../../components/status/Skeleton';
import {SPACING} from '../../theme/tokens';

/** The placeholder of a screen with two sections of rows. */
export function ColumnsSkeleton({rowCount}) {
  const section = (
    <Stack gap="lg" style={styles.section}>
      <SkeletonBlock width={96} height={16} />
      <SkeletonRows rowCount={rowCount} />
    </Stack>
  );
  return (
    <Columns>
      {section}
      {section}
    </Columns>
  );
}

const styles = StyleSheet.create({section: {paddingTop: SPACING.md}});
