import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { ScanActions } from '@/hooks/useScanActions';
import { movePage, type ScanPage } from '@/lib/documents/scanDraft';

import { ScanPageGrid, type ScanPageGridProps } from './ScanPageGrid';
import { ScanPageImage } from './ScanPageImage';

interface ScanPagesProps extends Pick<ScanPageGridProps, 'pages' | 'scrollableRef'> {
  actions: ScanActions;
}

/** The grid of pages, and the sheet that shows one page large with what can be done to it. */
export function ScanPages({ pages, scrollableRef, actions }: ScanPagesProps): ReactNode {
  const { t } = useTranslation('documents');
  const windowHeight = useWindowDimensions().height;
  const [selection, setSelection] = useState<{
    page: ScanPage;
    index: number;
    isVisible: boolean;
  }>();

  function moveToIndex(pageId: string, targetIndex: number): void {
    void actions.update((draft) => ({ pages: movePage(draft.pages, pageId, targetIndex) }));
  }

  function removePage(page: ScanPage): void {
    void actions.update((draft) => ({ pages: draft.pages.filter(({ id }) => id !== page.id) }));
  }

  function listActions(page: ScanPage, index: number): SheetAction[] {
    const candidates: (SheetAction | false)[] = [
      {
        label: t('scan.retake'),
        icon: 'camera',
        onPress: () => void actions.capture('camera', page),
      },
      { label: t('viewer.rotate'), icon: 'refresh', onPress: () => void actions.rotate(page) },
      index > 0 && {
        label: t('scan.moveEarlier'),
        icon: 'arrow-back',
        onPress: () => moveToIndex(page.id, index - 1),
      },
      index < pages.length - 1 && {
        label: t('scan.moveLater'),
        icon: 'arrow-forward',
        onPress: () => moveToIndex(page.id, index + 1),
      },
      {
        label: t('scan.remove'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => removePage(page),
      },
    ];
    return candidates.filter((action) => action !== false);
  }

  return (
    <>
      <ScanPageGrid
        scrollableRef={scrollableRef}
        pages={pages}
        onSelect={(page) => setSelection({ page, index: pages.indexOf(page), isVisible: true })}
        onMove={moveToIndex}
      />
      {selection && (
        <ActionSheet
          isVisible={selection.isVisible}
          title={t('scan.page', { number: selection.index + 1 })}
          actions={listActions(selection.page, selection.index)}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        >
          <ScanPageImage page={selection.page} height={windowHeight * 0.4} />
        </ActionSheet>
      )}
    </>
  );
}
