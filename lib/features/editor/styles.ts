import { HIGHLIGHT_COLORS, INK_COLORS } from '../markup/drafts';
import { definePreference } from '../storage/preferences';

/** Sizes are in page points: a line's width, or a font size. */
const FIRST_STYLES = {
  pen: { color: INK_COLORS.blue, size: 2 },
  highlighter: { color: HIGHLIGHT_COLORS.yellow, size: 14 },
  text: { color: INK_COLORS.black, size: 12 },
};

export type Styles = typeof FIRST_STYLES;
export type Style = Styles['pen'];

export const rememberedStyles = definePreference('editorStyles', FIRST_STYLES);

export const WIDTHS = {
  pen: { least: 0.5, most: 12, step: 0.5, usual: [1, 2, 4, 8] },
  highlighter: { least: 4, most: 36, step: 1, usual: [8, 14, 20, 28] },
};

const FONT_SIZES = [6, 7, 8, 9, 10, 11, 12, 14, 16, 18, 21, 24, 30, 36, 48, 72];

/** The next usual font size up or down. */
export const steppedFontSize = (size: number, direction: 1 | -1) =>
  (direction > 0 ? FONT_SIZES : [...FONT_SIZES].reverse()).find((step) => (step - size) * direction > 0.01) ?? size;
