import {Columns} from '../../components/layout/Layout';
import {SkeletonRows} from '../../components/status/Skeleton';

/** The placeholder of a screen with two groups of rows. */
export function ColumnsSkeleton({rowCount}) {
  return (
    <Columns>
      <SkeletonRows rowCount={rowCount} />
      <SkeletonRows rowCount={rowCount} />
    </Columns>
  );
}
