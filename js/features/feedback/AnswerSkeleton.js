import {SkeletonCard, SkeletonRows} from '../../components/Skeleton';

export function AnswerSkeleton() {
  return (
    <>
      <SkeletonCard height={48} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
