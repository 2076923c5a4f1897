import { Platform, type TextStyle } from 'react-native';
import { LINE_HEIGHT } from '@/lib/model/markup/text/metrics';
import { fonts } from '../theme';

const NO_KERNING = Platform.select<object>({ web: { fontKerning: 'none' }, default: { letterSpacing: 0 } });

/** Text set as the export sets it: glyph after glyph, each with its plain advance. */
export const lettering = (fontSize: number, color: string): TextStyle => ({
  ...NO_KERNING,
  color,
  fontSize,
  lineHeight: fontSize * LINE_HEIGHT,
  fontFamily: fonts.regular,
  fontVariant: ['no-common-ligatures', 'no-contextual'],
  includeFontPadding: false,
});

/** Small text is set at this size and scaled down: systems round small glyphs to whole pixels, and iOS zooms in on small inputs. */
export const SMALLEST_SET_SIZE = 32;
