import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  AppText,
  EmptyState,
  Row,
  SegmentedControl,
  SkeletonBlock,
  Touchable,
} from '../../../components/ui';
import { useCheckInPhotos } from '../../../hooks/queries/checkIns';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { type DatedPhoto, PhotoPair } from './PhotoPair';
import { photoStyles, StoredPhoto } from './StoredPhoto';

const SIDES = ['before', 'after'] as const;

type Side = (typeof SIDES)[number];

export function PhotoComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoComparison'>) {
  const { t } = useTranslation();
  const query = useCheckInPhotos(route.params.userId);

  return (
    <Screen
      header={
        <StackHeader
          title={t('progress.photos.compareTitle')}
          onBack={navigation.goBack}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <Row gap="sm">
            <SkeletonBlock height={230} isFlexible />
            <SkeletonBlock height={230} isFlexible />
          </Row>
        }
      >
        {({ items }) => <PhotoChooser photos={items} />}
      </QueryState>
    </Screen>
  );
}

/** `photos` is sorted oldest first. */
function PhotoChooser({ photos }: { photos: DatedPhoto[] }) {
  const { t } = useTranslation();
  const [side, setSide] = useState<Side>('before');
  const [chosenIds, setChosenIds] = useState<Partial<Record<Side, string>>>({});
  const before = photos.find(({ id }) => id === chosenIds.before) ?? photos[0];
  const after =
    photos.find(({ id }) => id === chosenIds.after) ?? photos.at(-1);

  if (!before || !after) {
    return (
      <EmptyState
        icon="images"
        title={t('progress.photos.emptyTitle')}
        message={t('progress.photos.emptyMessage')}
      />
    );
  }
  const selectedId = { before, after }[side].id;
  return (
    <>
      <PhotoPair before={before} after={after} />
      <SegmentedControl
        options={SIDES.map((value) => ({
          value,
          label: t(`progress.photos.${value}`),
        }))}
        value={side}
        onChange={setSide}
      />
      <FlatList
        key={side}
        horizontal
        role="radiogroup"
        data={side === 'before' ? photos : [...photos].reverse()}
        extraData={selectedId}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        renderItem={({ item: { id, checkInId, date } }) => (
          <Touchable
            role="radio"
            aria-label={t('progress.photos.label', { date: formatDate(date) })}
            aria-checked={id === selectedId}
            onPress={() => setChosenIds({ ...chosenIds, [side]: id })}
            style={[styles.option, id === selectedId && styles.selectedOption]}
          >
            <View style={photoStyles.frame}>
              <StoredPhoto
                checkInId={checkInId}
                photoId={id}
                size="thumbnail"
              />
            </View>
            <AppText variant="caption" tone="secondary" align="center">
              {formatDate(date)}
            </AppText>
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  stripContent: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  option: {
    width: 92,
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.featured,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOption: { borderColor: colors.accentText },
});
