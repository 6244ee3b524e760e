import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { type IconName, PHOTO_CATEGORY_ICONS } from '@/constants/statusAppearance';
import { useServices } from '@/context/ServicesContext';
import { useMovePhoto } from '@/hooks/useMovePhoto';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import { listCategoryPhotos } from '@/lib/photos/photoOrder';
import { type FullAppraisal, type Photo, PHOTO_CATEGORIES } from '@domain/appraisal';

import { CaptionSheet } from './CaptionSheet';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

function ToolbarButton({ icon, label, tone, onPress }: ToolbarButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} tone={tone} />
      <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PhotoActions({
  appraisal,
  photo,
}: {
  appraisal: FullAppraisal;
  photo: Photo;
}): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { haptics } = useServices();
  const saveEdit = useSaveEdit();
  const movePhoto = useMovePhoto(appraisal);
  const [openSheet, setOpenSheet] = useState<'caption' | 'move' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isMain = photo.id === appraisal.mainPhotoId;
  const entityId = photo.id;

  async function makeMain(): Promise<void> {
    if (isMain) return;
    if (await saveEdit(appraisal.id, { entity: 'mainPhoto', op: 'upsert', entityId, payload: {} }))
      haptics.play('success');
  }

  function saveDetails(payload: Partial<Pick<Photo, 'caption' | 'category'>>): Promise<boolean> {
    return saveEdit(appraisal.id, { entity: 'photoDetails', op: 'upsert', entityId, payload });
  }

  function deletePhoto(): void {
    closeSheet();
    void saveEdit(appraisal.id, { entity: 'photo', op: 'delete', entityId, payload: null });
  }

  function listMoveActions(): SheetAction[] {
    const actions: SheetAction[] = [];
    if (photo.order > 0) {
      actions.push({
        icon: 'arrow-back',
        label: t('actions.moveEarlier'),
        onPress: () => movePhoto(photo, photo.order - 1),
      });
    }
    if (photo.order < listCategoryPhotos(appraisal, photo.category).length - 1) {
      actions.push({
        icon: 'arrow-forward',
        label: t('actions.moveLater'),
        onPress: () => movePhoto(photo, photo.order + 1),
      });
    }
    for (const category of PHOTO_CATEGORIES.filter((item) => item !== photo.category)) {
      actions.push({
        icon: PHOTO_CATEGORY_ICONS[category],
        label: t('actions.moveTo', { category: t(`category.${category}`) }),
        onPress: () => saveDetails({ category }),
      });
    }
    return actions;
  }

  return (
    <>
      <BottomBar>
        <ToolbarButton
          icon={isMain ? 'star' : 'star-outline'}
          label={t('actions.makeMain')}
          onPress={makeMain}
        />
        <ToolbarButton
          icon="create-outline"
          label={t('actions.caption')}
          onPress={() => setOpenSheet('caption')}
        />
        <ToolbarButton
          icon="swap-horizontal"
          label={t('actions.move')}
          onPress={() => setOpenSheet('move')}
        />
        <ToolbarButton
          icon="trash-outline"
          tone="danger"
          label={t('common:actions.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </BottomBar>
      <CaptionSheet
        key={photo.id}
        isVisible={openSheet === 'caption'}
        caption={photo.caption}
        onSave={(caption) => saveDetails({ caption })}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'move'}
        title={t('actions.move')}
        actions={listMoveActions()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('delete.title')}
        message={t(isMain && appraisal.photos.length > 1 ? 'delete.mainMessage' : 'delete.message')}
        confirmLabel={t('delete.confirm')}
        isDestructive
        onConfirm={deletePhoto}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
