import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useSnackbar } from '../../../components/ui';
import { useDevice } from '../../../hooks/useDevice';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { LocalFile, PhotoPickOptions } from '../../../services/device';

/** Returns the picking action, and a banner to render that explains a denied permission. */
export function usePhotoPicker(onPick: (files: LocalFile[]) => void) {
  const { t } = useTranslation();
  const { photos, links } = useDevice();
  const showSnackbar = useSnackbar();
  const [isDenied, setIsDenied] = useState(false);

  function pickPhotos(options: PhotoPickOptions) {
    photos.pick(options).then(
      (result) => {
        setIsDenied(result.status === 'denied');
        if (result.status === 'picked') {
          onPick(result.files.slice(0, options.limit));
        }
      },
      (error: unknown) => showSnackbar(getErrorMessage(error))
    );
  }

  const denialBanner = isDenied && (
    <Banner
      title={t('progress.photos.deniedTitle')}
      message={t('progress.photos.deniedMessage')}
      action={{
        label: t('progress.photos.openSettings'),
        onPress: () => void links.openSettings(),
      }}
    />
  );
  return { pickPhotos, denialBanner };
}
