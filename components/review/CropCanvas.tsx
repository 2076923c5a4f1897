import { useRef, useState } from 'react';
import { CROP_HANDLES, moveHandle, placeOf, type CropHandle } from '@/lib/model/capture/crop';
import { fitWithin } from '@/lib/model/capture/fit';
import { distance, type Point, type Quad, type Size } from '@/lib/model/geometry';
import type { PointerListener } from '../pages/pointerGesture';
import { space } from '../theme';
import { CropGrip } from './CropGrip';
import { CropPicture, type TurnedPhoto } from './CropPicture';
import { Magnifier } from './Magnifier';
import { PointerSurface } from './PointerSurface';

/** Keeps the handles clear of the screen's edge, where a drag would be the system's back gesture. */
const MARGIN = space.xxl;
/** A press this near a handle takes it, so the finger need not cover it. */
const REACH = 56;

interface Props {
  photo: TurnedPhoto;
  stage: Size;
  crop: Quad<'photo'>;
  onChange(crop: Quad<'photo'>): void;
}

export function CropCanvas({ photo, stage, crop, onChange }: Props) {
  const place = fitWithin(stage, photo.shape, MARGIN);
  const drag = useRef<{ handle: CropHandle; from: Point<'screen'>; crop: Quad<'photo'> }>(null);
  const [held, setHeld] = useState<CropHandle | null>(null);

  function onScreen(handle: CropHandle): Point<'screen'> {
    const { x, y } = placeOf(crop, handle);
    return { x: place.x + x * place.width, y: place.y + y * place.height };
  }

  function letGo() {
    drag.current = null;
    setHeld(null);
  }

  const listener: PointerListener = {
    press({ at }) {
      const [handle] = [...CROP_HANDLES].sort((a, b) => distance(at, onScreen(a)) - distance(at, onScreen(b)));
      if (distance(at, onScreen(handle)) > REACH) return;
      drag.current = { handle, from: at, crop };
      setHeld(handle);
    },
    move({ at }) {
      if (!drag.current) return;
      const { handle, from, crop: before } = drag.current;
      onChange(moveHandle(before, handle, { x: (at.x - from.x) / place.width, y: (at.y - from.y) / place.height }));
    },
    release: letGo,
    cancel() {
      if (drag.current) onChange(drag.current.crop);
      letGo();
    },
  };

  return (
    <PointerSurface listener={listener}>
      <CropPicture photo={photo} crop={crop} place={place} window={stage} />
      {CROP_HANDLES.map((handle) => (
        <CropGrip
          key={`${handle.kind} ${handle.index}`}
          handle={handle}
          spot={placeOf(crop, handle)}
          at={onScreen(handle)}
          onNudge={(by) => {
            setHeld(handle);
            onChange(moveHandle(crop, handle, by));
          }}
          onBlur={() => drag.current || setHeld(null)}
        />
      ))}
      <Magnifier photo={photo} crop={crop} place={place} stage={stage} spot={held && placeOf(crop, held)} />
    </PointerSurface>
  );
}
