import {SkeletonCard, SkeletonRows} from '../../components/status/Skeleton';

/** The shape of a case's card above its fields, or above the levels of the answer form. */
export function CaseSkeleton() {
  return (
    <>
      <SkeletonCard height={48} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
