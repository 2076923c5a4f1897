import { useRef, useState } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { brushPage } from '@/lib/features/capture/adjustPage';
import { attempt } from '@/lib/features/notices/notices';
import { fitWithin } from '@/lib/model/capture/fit';
import { photoToPage } from '@/lib/model/frame';
import { contains, distance, inflate, type Point, type Size } from '@/lib/model/geometry';
import { isPhotoPage, sizeOf, type Page, type PhotoPage } from '@/lib/model/page';
import type { Pointer } from '../pages/pointerGesture';
import { accents } from '../theme';
import { PointerSurface } from './PointerSurface';
import { PAGE_MARGIN, ReviewPicture } from './ReviewPicture';

/** The page under the cleanup brush, whose `radius` is on screen. A stroke is stored when it is let go. */
export function CleanupCanvas({ page, stage, radius }: { page: PhotoPage; stage: Size; radius: number }) {
  const size = sizeOf(page);
  const place = fitWithin(stage, size, PAGE_MARGIN);
  const scale = place.width / size.width;
  const reach = radius / scale;
  const path = useRef<Point<'page'>[]>([]);
  const [live, setLive] = useState<Point<'page'>[]>([]);

  function extend({ at }: Pointer) {
    const point: Point<'page'> = { x: (at.x - place.x) / scale, y: (at.y - place.y) / scale };
    const last = path.current.at(-1);
    const touchesPage = contains(inflate({ x: 0, y: 0, ...size }, reach), point);
    if (touchesPage && (!last || distance(last, point) > reach / 4)) setLive((path.current = [...path.current, point]));
  }

  async function release(pointer: Pointer) {
    extend(pointer);
    const stroke = path.current;
    path.current = [];
    if (stroke.length > 0) await attempt(() => brushPage(page, stroke, reach));
    setLive(path.current);
  }

  /** The stroke in hand, and those that the picture does not show yet. */
  function traces(shown: Page) {
    const toPage = photoToPage(page.source.frame);
    const waiting = page.source.cleanup.slice(isPhotoPage(shown) ? shown.source.cleanup.length : 0);
    const lines = [...waiting.map(({ points }) => points.map(toPage)), live].filter((points) => points.length > 0);
    return (
      <Svg
        width={place.width}
        height={place.height}
        viewBox={`0 0 ${size.width} ${size.height}`}
        style={{ position: 'absolute' }}
      >
        {lines.map((points, i) => (
          <Polyline
            key={i}
            points={[points[0], ...points].map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={accents.violet}
            strokeOpacity={0.45}
            strokeWidth={2 * reach}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    );
  }

  return (
    <PointerSurface listener={{ press: extend, move: extend, release, cancel: () => setLive((path.current = [])) }}>
      <ReviewPicture page={page} stage={stage}>
        {traces}
      </ReviewPicture>
    </PointerSurface>
  );
}
