import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui';
import { type PhotoSize, usePhotoFile } from '../../../hooks/queries/checkIns';
import { colors, radii } from '../../../theme';

type StoredPhotoProps = {
  checkInId: string;
  photoId: string;
  size: PhotoSize;
  label?: string;
  resizeMode?: 'cover' | 'contain';
};

/** A check-in photo, downloaded with the account's token, that fills its parent. */
export function StoredPhoto({
  checkInId,
  photoId,
  size,
  label,
  resizeMode = 'cover',
}: StoredPhotoProps) {
  const { t } = useTranslation();
  const { data: file, isFetching } = usePhotoFile(checkInId, photoId, size);

  if (file) {
    return (
      <Image
        accessible={Boolean(label)}
        aria-label={label}
        source={{ uri: file.uri }}
        resizeMode={resizeMode}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.centered]}>
      {isFetching ? (
        <ActivityIndicator
          aria-label={t('ui.loading')}
          color={colors.textMuted}
        />
      ) : (
        <View accessible role="img" aria-label={t('progress.photos.failed')}>
          <Icon name="cloud-offline-outline" tone="muted" />
        </View>
      )}
    </View>
  );
}

export const photoStyles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  gridCell: { width: '30.5%' },
  fill: { width: '100%', height: '100%' },
});

const styles = StyleSheet.create({
  fill: photoStyles.fill,
  centered: { alignItems: 'center', justifyContent: 'center' },
});
