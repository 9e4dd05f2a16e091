import {Columns} from '../../components/Layout';
import {SkeletonRows} from '../../components/Skeleton';

/** The placeholder of a screen with two groups of rows. */
export function ColumnsSkeleton({rowCount}) {
  return (
    <Columns>
      <SkeletonRows rowCount={rowCount} />
      <SkeletonRows rowCount={rowCount} />
    </Columns>
  );
}
