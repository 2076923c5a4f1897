import { inflate } from '@/lib/model/geometry';
import { FIELD_PADDING, layOutField } from '@/lib/model/markup/text/fieldLayout';
import { LINE_HEIGHT, widthOf } from '@/lib/model/markup/text/metrics';
import { innerSize, pointIn, rectIn } from '@/lib/model/markup/text/turnedBox';
import { wrap } from '@/lib/model/markup/text/wrap';
import type { Typing } from './editorState';

/** In ems: room for the next few letters, so that the input never wraps before the note does. */
const LOOKAHEAD = 3;

/** Where the text input must lie, in page points, for its letters to fall on those of the finished markup. */
export function typingBox({ note, wrapWidth }: Typing) {
  const { width, height } = innerSize(note);
  const field = note.kind === 'formFill' ? note.field : undefined;
  if (note.kind === 'text' || !field) {
    const { fontSize } = note;
    const isWrapped = wrap(note.content, fontSize, Infinity).length * fontSize * LINE_HEIGHT < height - 0.01;
    const room = isWrapped ? wrapWidth : Math.min(wrapWidth, width + LOOKAHEAD * fontSize);
    return { origin: pointIn(note, 0, 0), width: room, height, fontSize, field };
  }
  const { fontSize, runs } = layOutField(note, { ...field, cells: undefined });
  return {
    origin: pointIn(note, FIELD_PADDING, runs[0].down),
    width: width - 2 * FIELD_PADDING,
    height: field.multiline ? height - runs[0].down : fontSize * LINE_HEIGHT,
    fontSize,
    field,
  };
}

/** The surroundings of the caret, to keep on the screen. */
export function aroundCaret(typing: Typing) {
  const { note, caret } = typing;
  const { width, fontSize, field } = typingBox(typing);
  const lines = wrap(note.content.slice(0, caret), fontSize, field && !field.multiline ? Infinity : width);
  const typed = widthOf(lines[lines.length - 1], fontSize);
  const indent = (width - widthOf(note.content, fontSize)) * { left: 0, centre: 0.5, right: 1 }[field?.align ?? 'left'];
  const x = field?.cells ? (width * caret) / field.cells : typed + (field?.multiline ? 0 : indent);
  const line = fontSize * LINE_HEIGHT;
  return inflate(rectIn(note, { x, y: (lines.length - 1) * line, width: 2 * fontSize, height: line }), fontSize);
}
