import { SkeletonBlock, SkeletonRows } from '../../components/ui';
import { radii } from '../../theme';

export function DietPlanSkeleton() {
  return (
    <>
      <SkeletonBlock height={128} radius={radii.card} />
      <SkeletonRows count={3} />
      <SkeletonRows count={4} />
    </>
  );
}
