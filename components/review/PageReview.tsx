import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeys } from '@/hooks/useKeys';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { filterPages, rotatePage } from '@/lib/features/capture/adjustPage';
import { useArrivals } from '@/lib/features/capture/arrivals';
import { deletePage, mayRetake } from '@/lib/features/capture/deletePage';
import { discardScan } from '@/lib/features/capture/finishScan';
import { documentQuery } from '@/lib/features/library/documents';
import { pagesQuery } from '@/lib/features/library/pages';
import { requirePro } from '@/lib/features/pro/limits';
import type { Document } from '@/lib/model/document';
import { clamp, type Size } from '@/lib/model/geometry';
import { FILTERS, isPhotoPage, type Page } from '@/lib/model/page';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { StageLayout } from '../capture/StageLayout';
import { Choices } from '../Choices';
import { EmptyState } from '../EmptyState';
import { goBack } from '../Header';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { space } from '../theme';
import { PageStrip } from '../viewer/PageStrip';
import { ApplyToAll } from './ApplyToAll';
import { CleanupEditor } from './CleanupEditor';
import { CropEditor } from './CropEditor';
import { ReviewPicture } from './ReviewPicture';
import { SaveButton } from './SaveButton';
import { Tools, type Tool } from './Tools';

const SWIPE = 40;
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

const toLibrary = () => router.dismissTo('/');

function Review({ document, pages, index }: { document: Document; pages: Page[]; index: number }) {
  const { t } = useTranslation();
  const waiting = useArrivals((arrivals) => arrivals.waiting);
  const [editor, setEditor] = useState<'crop' | 'cleanup' | null>(null);
  // Fixed for the visit, so that Save keeps its steps on show while the draft becomes a document.
  const [isDraft] = useState(document.isDraft);
  const page = pages[index];
  const photo = isPhotoPage(page) ? page : undefined;

  const turnTo = (at: number) => router.setParams({ page: undefined, at: String(clamp(at, 0, pages.length - 1)) });
  useKeys(({ key }) => key in ARROW_STEPS && (turnTo(index + ARROW_STEPS[key]), true));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE, SWIPE])
    .onEnd(({ translationX }) => turnTo(index - Math.sign(translationX)));

  function openCleanup() {
    if (photo?.source.cleanup.length === 0) requirePro();
    setEditor('cleanup');
  }

  async function retake() {
    if (await mayRetake(page)) router.push(`/scan?document=${document.id}&retake=${page.id}`);
  }

  async function remove() {
    const gone = await deletePage(page);
    if (gone === 'document') toLibrary();
    if (gone === 'page') turnTo(index);
  }

  const tools: Tool[] = [
    { icon: 'crop', label: t('capture.review.crop'), onPress: photo && (() => setEditor('crop')) },
    { icon: 'rotate-right', label: t('capture.review.rotate'), onPress: photo && (() => rotatePage(photo)) },
    { icon: 'eraser', label: t('capture.review.cleanup'), onPress: photo && openCleanup, pro: true },
    { icon: 'camera-retake-outline', label: t('capture.review.retake'), onPress: photo && retake },
    { icon: 'trash-can-outline', label: t('common.delete'), onPress: remove },
  ];

  const stage = (size: Size) => (
    <>
      <GestureDetector gesture={swipe}>
        <View style={StyleSheet.absoluteFill} collapsable={false}>
          <ReviewPicture key={page.id} page={page} stage={size} />
        </View>
      </GestureDetector>
      {photo && <ApplyToAll filter={photo.source.filter} pages={pages} />}
    </>
  );

  const position = t('common.pageOf', { number: index + 1, total: pages.length });
  return (
    <Screen
      fill
      icon="file-check-outline"
      title={t('capture.review.title')}
      subtitle={waiting > 0 ? `${position} · ${t('capture.review.adding', { count: waiting })}` : position}
      actions={
        isDraft && (
          <IconButton
            icon="close"
            label={t('capture.discard.action')}
            onPress={async () => (await discardScan()) && toLibrary()}
          />
        )
      }
    >
      <StageLayout
        stage={stage}
        belowStage={
          pages.length + waiting > 1 && (
            <PageStrip pages={pages} current={index} onChoose={(chosen) => turnTo(pages.indexOf(chosen))} />
          )
        }
      >
        {photo ? (
          <Choices
            label={t('capture.review.filter')}
            value={photo.source.filter}
            choices={FILTERS.map((value) => ({ value, label: t(`common.filter.${value}`) }))}
            onChange={(filter) => filterPages([photo], filter)}
          />
        ) : (
          <Banner message={t('capture.review.fromPdf')} />
        )}
        <Tools tools={tools} />
        <View style={styles.buttons}>
          <Button
            look="outlined"
            icon="camera-plus-outline"
            label={t('capture.review.addPage')}
            onPress={() => router.push(`/scan?document=${document.id}`)}
            style={{ flexGrow: 1 }}
          />
          {isDraft ? (
            <SaveButton documentId={document.id} pages={pages} />
          ) : (
            <Button icon="check" label={t('common.done')} onPress={goBack} style={{ flexGrow: 2 }} />
          )}
        </View>
      </StageLayout>
      {photo && editor === 'crop' && <CropEditor page={photo} onClose={() => setEditor(null)} />}
      {photo && editor === 'cleanup' && <CleanupEditor page={photo} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

/** The pages of a draft or of a saved document. Every change is stored as it is made. */
export function PageReview({ documentId, pageId, index }: { documentId: string; pageId?: string; index: number }) {
  const { t } = useTranslation();
  const { data: document } = useLiveQuery(documentQuery(documentId));
  const { data: pages } = useLiveQuery(pagesQuery(documentId));
  if (document === undefined || !pages) return null;
  if (!document || document.deletedAt !== null || pages.length === 0) {
    return (
      <Screen fill title={t('capture.review.title')}>
        <EmptyState icon="file-hidden" title={t('capture.problems.documentGone')}>
          <Button label={t('common.nav.library')} onPress={toLibrary} />
        </EmptyState>
      </Screen>
    );
  }
  const named = pages.findIndex(({ id }) => id === pageId);
  const shown = named >= 0 ? named : clamp(Math.floor(index), 0, pages.length - 1);
  return <Review key={document.id} document={document} pages={pages} index={shown} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
