import type { ReactNode } from 'react';
import { AboveOverlays } from '../Overlay';
import { NoticeBar } from './NoticeBar';
import { QuestionDialog } from './QuestionDialog';
import { useTopLayer } from './useTopLayer';

function OnTopLayer() {
  if (!useTopLayer()) return null;
  return (
    <AboveOverlays value={null}>
      <NoticeBar />
      <QuestionDialog />
    </AboveOverlays>
  );
}

const onTopLayer = <OnTopLayer />;

/** Shows notices and questions above the screen, or above whichever overlay is open. */
export function Notices({ children }: { children: ReactNode }) {
  return (
    <AboveOverlays value={onTopLayer}>
      {children}
      {onTopLayer}
    </AboveOverlays>
  );
}
