import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { documentQuery } from '@/lib/features/library/documents';
import { onMarkupChange } from '@/lib/features/library/pageContent';
import { pagesQuery } from '@/lib/features/library/pages';
import { ocrStateQuery } from '@/lib/features/reading/ocrState';
import type { Selection } from '@/lib/features/viewer/selection';
import { messageOf } from '@/lib/i18n/messageOf';
import type { Document } from '@/lib/model/document';
import type { Page } from '@/lib/model/page';
import { Button } from '../Button';
import { DragOutHandle } from '../desktop/DragOutHandle';
import { EmptyState } from '../EmptyState';
import { ExportSheet } from '../export/ExportSheet';
import { PasswordSheet } from '../export/PasswordSheet';
import type { HeaderProps } from '../Header';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { COLUMN_WIDTH } from '../theme';
import { CategorySheet } from './CategorySheet';
import { DocumentMenu, type ViewerSheet } from './DocumentMenu';
import { DocumentPages } from './DocumentPages';
import { RecognitionNotice } from './RecognitionNotice';
import { SelectionActions } from './SelectionActions';

export interface ViewerTarget {
  id: string;
  page?: string;
  /** A word to show on that page. */
  find?: string;
}

interface Props {
  target: ViewerTarget;
  leading?: HeaderProps['leading'];
  actions?(page: Page): ReactNode;
  onDeleted(): void;
}

function OpenDocument({
  document,
  pages,
  target,
  leading,
  actions,
  onDeleted,
}: Props & { document: Document; pages: Page[] }) {
  const { t } = useTranslation();
  const { id } = document;
  const { data: ocr } = useLiveQuery(ocrStateQuery(id));
  const [sheet, setSheet] = useState<ViewerSheet | null>(null);
  const [lastSeen, setLastSeen] = useState<Page>();
  const current = pages.find((page) => page.id === (lastSeen?.id ?? target.page)) ?? pages[0];

  const [selectionStore] = useState(() => createStore<Selection | null>(() => null));
  const selection = useStore(selectionStore);
  // A selection holds words, which a new redaction may have hidden.
  useEffect(() => onMarkupChange(() => selectionStore.setState(null, true)), [selectionStore]);

  const progress = ocr === 'pending' || ocr === 'done' ? t(`viewer.ocr.${ocr}`) : null;
  const roomy = useWindowDimensions().width >= COLUMN_WIDTH;
  const closeSheet = () => setSheet(null);
  return (
    <Screen
      fill
      leading={leading}
      title={document.title}
      subtitle={[t('common.pages', { count: pages.length }), progress].filter(Boolean).join(' · ')}
      actions={
        <>
          {roomy && <DragOutHandle document={document} />}
          {actions?.(current)}
          <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setSheet('menu')} />
        </>
      }
      footer={
        selection ? (
          <SelectionActions selection={selection} onDone={() => selectionStore.setState(null, true)} />
        ) : (
          <>
            <Button
              look="outlined"
              icon="pencil-outline"
              label={t('viewer.edit')}
              style={{ flex: 1 }}
              onPress={() => router.push(`/document/${id}/edit?page=${current.id}`)}
            />
            <Button
              icon="share-variant-outline"
              label={t('viewer.share')}
              style={{ flex: 1 }}
              onPress={() => setSheet('export')}
            />
          </>
        )
      }
    >
      {(ocr === 'blockedByTier' || ocr === 'failed') && <RecognitionNotice documentId={id} state={ocr} />}
      <DocumentPages
        pages={pages}
        current={current}
        onPageChange={setLastSeen}
        selectionStore={selectionStore}
        found={target.page && target.find ? { pageId: target.page, word: target.find } : undefined}
      />
      {sheet === 'menu' && <DocumentMenu document={document} page={current} onSheet={setSheet} onDeleted={onDeleted} />}
      {sheet === 'category' && <CategorySheet document={document} onClose={closeSheet} />}
      {sheet === 'export' && <ExportSheet documentId={id} onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet documentId={id} onClose={closeSheet} />}
    </Screen>
  );
}

export function Viewer(props: Props) {
  const { t } = useTranslation();
  const { data: document, error } = useLiveQuery(documentQuery(props.target.id));
  const { data: pages, error: pagesError } = useLiveQuery(pagesQuery(props.target.id));
  if (document && !document.deletedAt && pages?.length)
    return <OpenDocument key={document.id} {...props} document={document} pages={pages} />;

  const failure = error ?? pagesError;
  const settled = failure || (document !== undefined && pages);
  return (
    <Screen fill leading={props.leading} title={t('viewer.document')}>
      {settled && (
        <EmptyState
          icon="file-hidden"
          title={t('viewer.missing')}
          detail={failure ? messageOf(failure) : t('viewer.missingDetail')}
        />
      )}
    </Screen>
  );
}
