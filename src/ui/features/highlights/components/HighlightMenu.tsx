import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import { deleteHighlight, removeOwnTag } from '@data/highlights/mutations';
import { useSession } from '@data/session/contexts';
import { isOwnSource, isUserTagged, type HighlightSource } from '@domain/highlights';
import { ConfirmationSheet, IconButton, MenuSheet } from '@ui/shared/components';
import { mdiDotsHorizontal, mdiFlagOutline, mdiTagOffOutline, mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { ReportSheet } from '@ui/shared/moderation/ReportSheet';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

type SheetName = 'menu' | 'untag' | 'delete' | 'report';

interface HighlightMenuProps {
  highlight: ListedHighlight;
  source: HighlightSource;
  /** Called when an action has taken `highlight` out of `source`. */
  onRemoved: () => void;
}

/** The options button of an uploaded highlight, and the sheets that it opens. */
export function HighlightMenu({ highlight, source, onRemoved }: HighlightMenuProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const isUploader = highlight.uploader.id === session.userId;

  function closeSheet(): void {
    setSheetName(null);
  }

  async function confirmUntag(): Promise<void> {
    await removeOwnTag(session, highlight);
    showSuccessToast(t('highlights.untag.done'));
    if (!isUploader && isOwnSource(source, session.userId)) {
      onRemoved();
    }
  }

  async function confirmDeletion(): Promise<void> {
    await deleteHighlight(session, highlight.id);
    showSuccessToast(t('highlights.delete.done'));
    onRemoved();
  }

  const menuItems = [
    isUserTagged(highlight, session.userId) && {
      icon: mdiTagOffOutline,
      label: t('highlights.untag.action'),
      onPress: () => setSheetName('untag'),
    },
    isUploader && {
      icon: mdiTrashCanOutline,
      label: t('highlights.delete.action'),
      isDestructive: true,
      onPress: () => setSheetName('delete'),
    },
    !isUploader && {
      icon: mdiFlagOutline,
      label: t('highlights.player.report'),
      isDestructive: true,
      onPress: () => setSheetName('report'),
    },
  ];

  return (
    <>
      <IconButton icon={mdiDotsHorizontal} label={t('common.moreOptions')} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <MenuSheet title={t('highlights.player.menuTitle')} items={menuItems} onClose={closeSheet} />
      )}
      {sheetName === 'untag' && (
        <ConfirmationSheet
          title={t('highlights.untag.title')}
          message={t(isUploader ? 'highlights.untag.uploaderMessage' : 'highlights.untag.message')}
          confirmLabel={t('highlights.untag.confirm')}
          onConfirm={confirmUntag}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmationSheet
          title={t('highlights.delete.title')}
          message={t('highlights.delete.message')}
          confirmLabel={t('highlights.delete.confirm')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'report' && <ReportSheet subjectType="highlight" subjectId={highlight.id} onClose={closeSheet} />}
    </>
  );
}
