import {View} from 'react-native';
import {createStyleHook} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Card, RowGroup} from '../layout/Card';
import {Row, Stack} from '../layout/Layout';

/** Groups placeholders and announces them as one loading indicator. */
export function Skeleton({children}) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {children}
    </Stack>
  );
}

export function SkeletonBlock({width = '100%', height = 12}) {
  return <View style={[useStyles().block, {width, height}]} />;
}

export function SkeletonCard({height = 120}) {
  return (
    <Card>
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock height={height} />
    </Card>
  );
}

export function SkeletonRows({rowCount = 5}) {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <Stack fill gap="sm">
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="75%" height={10} />
          </Stack>
        </Row>
      ))}
    </RowGroup>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  block: {borderRadius: RADII.field, backgroundColor: colors.border, opacity: 0.7},
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
}));
