import {
  Column,
  Row,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/ui';
import { radii, sizes } from '../../../theme';

export function ClientDetailSkeleton() {
  return (
    <>
      <Row>
        <SkeletonBlock height={60} width={60} radius={radii.pill} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock height={24} width="60%" radius={radii.tag} />
          <SkeletonBlock height={14} width="45%" radius={radii.tag} />
        </Column>
      </Row>
      <SkeletonBlock height={24} width="75%" radius={radii.tag} />
      <Row justify="space-around">
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock key={index} height={54} width={54} />
        ))}
      </Row>
      <SkeletonBlock height={sizes.compactControl} radius={radii.pill} />
      <SkeletonRows />
    </>
  );
}
