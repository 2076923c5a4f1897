import { created, redactionOf } from '@/lib/features/markup/drafts';
import { boundsOf, inflate, intersectionOf, type Point, type Rect } from '@/lib/model/geometry';
import { thicknessOf } from '@/lib/model/markup/lineBoxes';
import { wordAt, wordsAlong } from '@/lib/model/markup/sweep';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { boxesOver } from '@/lib/model/redaction/boxes';
import type { Word } from '@/lib/model/word';
import { rest, select, selectionOf, wordsOn } from '../editorState';
import { grab, markupAt } from './handling';
import { pointing, reachOf, type Doing, type Tool } from './tool';

/** A swipe over text that was not recognised still leaves a bar of a line's height. */
const BAR = 12;

/** A swipe starts on a line and stays about level. A box starts beside what it is to hide, or grows well past the line. */
function boxesFor(words: Word[], path: Point<'page'>[], reach: number): Rect<'page'>[] {
  const [start, end] = [path[0], path[path.length - 1]];
  const box = boundsOf([start, end]);
  const [drift, length] = [Math.min(box.width, box.height), Math.max(box.width, box.height)];
  const swept = wordsAlong(words, path, reach / 2);
  if (swept.length > 0) {
    const thickness = Math.max(...swept.map(thicknessOf));
    const startsOnLine = wordAt(swept, start, 0) !== undefined;
    if (drift < 0.7 * thickness || (startsOnLine && drift < Math.min(length / 8, 1.5 * reach)))
      return boxesOver(swept, words);
  }
  if (drift > reach / 3) return [box];
  const missing = Math.max(0, Math.min(BAR, length) - drift) / 2;
  return [box.width > box.height ? inflate(box, 0, missing) : inflate(box, missing, 0)];
}

export const redactor: Tool = (editor, press) => {
  const { page } = press;
  const words = wordsOn(editor, page);
  const onPage = (boxes: Rect<'page'>[]) => boxes.flatMap((box) => intersectionOf(box, wholeOf(page)) ?? []);
  const cover = (boxes: Rect<'page'>[]) =>
    editor.session.edit({ put: onPage(boxes).map((box) => created(redactionOf(page.id, box))) });

  function covering(): Doing {
    const path = [press.point];
    let boxes: Rect<'page'>[] = [];
    rest(editor);
    return {
      name: 'covering',
      holdsPage: true,
      move({ point }) {
        path.push(point);
        boxes = boxesFor(words, path, reachOf(press));
        const drafts = onPage(boxes).map((box, i) => ({ ...redactionOf(page.id, box), id: `${i}`, createdAt: 0 }));
        editor.preview.setState({ drafts });
      },
      release: () => cover(boxes),
    };
  }

  function tap() {
    const word = wordAt(words, press.point, reachOf(press) / 2);
    const box = markupAt(editor, press, ({ kind }) => kind === 'redaction', word ? 0 : reachOf(press));
    if (box) return select(editor, box.id);
    if (selectionOf(editor)) return rest(editor);
    return word && cover(boxesOver([word], words));
  }

  return grab(editor, press, () => {}) ?? pointing(press, { tap, drag: covering });
};
