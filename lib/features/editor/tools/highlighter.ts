import { created, highlightOf } from '@/lib/features/markup/drafts';
import { boundsOf, intersectionOf, type Point } from '@/lib/model/geometry';
import { boxOf } from '@/lib/model/markup';
import { bandsOver } from '@/lib/model/markup/lineBoxes';
import { createNib } from '@/lib/model/markup/nib';
import { wordAt, wordsAlong, wordsBetween } from '@/lib/model/markup/sweep';
import type { Highlight } from '@/lib/model/markup/types';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import type { Word } from '@/lib/model/word';
import { wordsOn } from '../editorState';
import { pointing, reachOf, type Doing, type Tool } from './tool';

/** A swipe may drift this many page points, or twice the pointer's reach, and still mean one line. */
const DRIFT = 14;

function wordsUnder(words: Word[], path: Point<'page'>[], reach: number) {
  const { width, height } = boundsOf(path);
  const drift = Math.min(width, height);
  const along = drift <= Math.max(DRIFT, 1.5 * reach) ? wordsAlong(words, path, reach / 2) : [];
  return along.length > 0 ? along : wordsBetween(words, path, reach / 2);
}

export const highlighter: Tool = (editor, press) => {
  const { color, size } = editor.state.getState().styles.highlighter;
  const words = wordsOn(editor, press.page);
  const blank: Highlight = created(highlightOf(press.page.id, [], color));
  const over = (found: Word[]) => ({ ...blank, rects: bandsOver(found) });

  function highlighting(): Doing {
    const nib = createNib(press.scale / 3);
    nib.add(press.point);
    let draft = blank;
    return {
      name: 'highlighting',
      holdsPage: true,
      move({ point }) {
        nib.add(point);
        const points = nib.points.map(({ x, y }) => ({ x, y }));
        const found = wordsUnder(words, points, reachOf(press));
        draft = found.length > 0 ? over(found) : { ...blank, points, width: size };
        editor.preview.setState({ drafts: [draft] });
      },
      release: () => intersectionOf(boxOf(draft), wholeOf(press.page)) && editor.session.edit({ put: [draft] }),
    };
  }

  function tap() {
    const word = wordAt(words, press.point, reachOf(press) / 2);
    return word && editor.session.edit({ put: [over([word])] });
  }

  return pointing(press, { tap, drag: highlighting });
};
