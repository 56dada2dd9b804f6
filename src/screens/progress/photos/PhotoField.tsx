import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  AppText,
  Icon,
  IconButton,
  Row,
  SectionHeading,
  Touchable,
} from '../../../components/ui';
import type { DraftPhoto } from '../../../hooks/queries/checkIns';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { createId } from '../../../services/ids';
import { colors, radii, spacing } from '../../../theme';
import { photoStyles, StoredPhoto } from './StoredPhoto';
import { usePhotoPicker } from './usePhotoPicker';

const MAX_PHOTO_COUNT = 6;

type PhotoFieldProps = {
  checkInId: string;
  photos: readonly DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
};

export function PhotoField({ checkInId, photos, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { pickPhotos, denialBanner } = usePhotoPicker((files) =>
    onChange([...photos, ...files.map((file) => ({ id: createId(), file }))])
  );
  const limit = MAX_PHOTO_COUNT - photos.length;

  return (
    <>
      <SectionHeading
        title={t('progress.photos.title')}
        detail={t('progress.photos.limit', {
          count: photos.length,
          max: MAX_PHOTO_COUNT,
        })}
      />
      {denialBanner}
      <Row isWrapping>
        {photos.map(({ id, file }, index) => (
          <View key={id} style={[photoStyles.frame, photoStyles.gridCell]}>
            {file ? (
              <Image source={{ uri: file.uri }} style={photoStyles.fill} />
            ) : (
              <StoredPhoto
                checkInId={checkInId}
                photoId={id}
                size="thumbnail"
              />
            )}
            <View style={styles.removeButton}>
              <IconButton
                icon="close"
                label={t('progress.photos.remove', { number: index + 1 })}
                onPress={() =>
                  onChange(photos.filter((photo) => photo.id !== id))
                }
              />
            </View>
          </View>
        ))}
        {limit > 0 && (
          <Touchable
            aria-label={t('progress.photos.add')}
            onPress={() => setIsSheetVisible(true)}
            style={[photoStyles.frame, photoStyles.gridCell, styles.addButton]}
          >
            <Icon name="camera-outline" size={26} tone="accent" />
            <AppText variant="smallStrong" align="center">
              {t('progress.photos.add')}
            </AppText>
          </Touchable>
        )}
      </Row>
      <AppText variant="small" tone="muted">
        {t(
          role === 'client'
            ? 'progress.photos.coachedPrivacy'
            : 'progress.photos.privacy'
        )}
      </AppText>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('progress.photos.add')}
        actions={[
          {
            label: t('progress.photos.camera'),
            icon: 'camera-outline',
            onPress: () => pickPhotos({ source: 'camera', limit }),
          },
          {
            label: t('progress.photos.library'),
            icon: 'images-outline',
            onPress: () => pickPhotos({ source: 'library', limit }),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
});
