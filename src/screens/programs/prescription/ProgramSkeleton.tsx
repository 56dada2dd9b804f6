import { Row, SkeletonBlock } from '../../../components/ui';
import { radii, sizes } from '../../../theme';

export function ProgramSkeleton() {
  return (
    <>
      <Row gap="sm">
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock
            key={index}
            isFlexible
            height={sizes.compactControl}
            radius={radii.pill}
          />
        ))}
      </Row>
      <SkeletonBlock height={280} radius={radii.card} />
      <SkeletonBlock height={66} radius={radii.card} />
      <SkeletonBlock height={66} radius={radii.card} />
    </>
  );
}
