import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { PHOTO_CATEGORY_ICONS } from '@/constants/statusAppearance';
import { useServices } from '@/context/ServicesContext';
import type { PhotoCapture } from '@/hooks/usePhotoCapture';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { listCategoryPhotos } from '@/lib/photos/photoOrder';
import type { PhotoCategory } from '@domain/appraisal';

import { CameraTile } from './CameraTile';
import { PhotoGrid, type PhotoGridViewport } from './PhotoGrid';

interface PhotoSectionProps extends PhotoGridViewport {
  workspace: AppraisalWorkspace;
  category: PhotoCategory;
  capture: PhotoCapture;
}

export function PhotoSection({
  workspace,
  category,
  capture,
  ...viewport
}: PhotoSectionProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { linking } = useServices();
  const { appraisal, isEditable } = workspace;
  const photos = listCategoryPhotos(appraisal, category);
  const title = t(`category.${category}`);
  const openGallery = (): void => capture.startCapture(category, 'gallery');

  const cameraTile = (
    <CameraTile
      categoryName={title}
      isWide={photos.length === 0}
      progress={capture.progress?.category === category ? capture.progress : null}
      isDisabled={capture.progress !== null}
      onPress={() => capture.startCapture(category, 'camera')}
    />
  );

  const accessory = (
    <View style={[styles.accessory, isEditable && styles.accessoryWithButton]}>
      {photos.length > 0 && <AppText variant="metaStrong">{photos.length}</AppText>}
      {isEditable && (
        <IconButton
          variant="plain"
          icon="images-outline"
          label={t('pickPhotosOf', { category: title })}
          isDisabled={capture.progress !== null}
          onPress={openGallery}
        />
      )}
    </View>
  );

  return (
    <SectionCard title={title} icon={PHOTO_CATEGORY_ICONS[category]} accessory={accessory}>
      {photos.length === 0 ? (
        cameraTile
      ) : (
        <PhotoGrid workspace={workspace} photos={photos} cameraTile={cameraTile} {...viewport} />
      )}
      {capture.deniedCategory === category && (
        <Banner
          tone="warning"
          icon="camera"
          title={t('cameraDenied.title')}
          message={t('cameraDenied.message')}
        >
          <Button
            isCompact
            icon="images"
            label={t('cameraDenied.useGallery')}
            onPress={openGallery}
          />
          <Button
            isCompact
            variant="outline"
            label={t('common:actions.openSettings')}
            onPress={linking.openSettings}
          />
        </Banner>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center' },
  accessoryWithButton: { marginVertical: -SPACING.xs, marginRight: -SPACING.md },
});
