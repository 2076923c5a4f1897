import { memo } from 'react';
import { Platform, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { intersectionOf, type Rect } from '@/lib/model/geometry';
import { kindOf, shapesOf } from '@/lib/model/markup';
import { LAYERS, type Layer } from '@/lib/model/markup/kinds/kind';
import type { PathShape, TextShape } from '@/lib/model/markup/shape';
import { ASCENT } from '@/lib/model/markup/text/metrics';
import type { Markup } from '@/lib/model/markup/types';
import { lettering, SMALLEST_SET_SIZE } from './lettering';

export interface LayerProps {
  markups: readonly Markup[];
  /** The part of the page to draw. Keep it about the size of the viewport: Android holds a bitmap of all of it. */
  window: Rect<'page'>;
  /** Screen points to a page point. */
  scale: number;
}

const Outline = memo(function Outline({ shape }: { shape: PathShape }) {
  return <Path d={shape.path} fill={shape.color} fillOpacity={shape.opacity} />;
});

/** Real text and not SVG's, which on phones neither joins nor reorders the letters of other scripts. */
const Line = memo(function Line({ shape, window, scale }: { shape: TextShape } & Omit<LayerProps, 'markups'>) {
  const size = Math.max(shape.fontSize * scale, SMALLEST_SET_SIZE);
  const place: ViewStyle = {
    left: (shape.origin.x - window.x) * scale,
    top: (shape.origin.y - window.y) * scale,
    width: ((shape.width / shape.fontSize) * 2 + 1) * size,
    transform: [
      { rotate: `${shape.turn * 90}deg` },
      { scale: (shape.fontSize * scale) / size },
      { translateY: -size * ASCENT },
    ],
  };
  return (
    <View style={[styles.line, place]}>
      <Text allowFontScaling={false} selectable={false} style={lettering(size, shape.color)}>
        {shape.text}
      </Text>
    </View>
  );
});

interface StratumProps extends LayerProps {
  layer: Layer;
  /** Has a browser keep it apart, so that redrawing it repaints nothing beneath. */
  changesOften?: boolean;
}

/** The markups of one layer. */
export const Stratum = memo(function Stratum({ layer, markups, window, scale, changesOften }: StratumProps) {
  const shapes = markups
    .filter((markup) => kindOf(markup).layer === layer)
    .flatMap((markup) => shapesOf(markup).map((shape, i) => ({ shape, key: `${markup.id} ${i}` })))
    .filter(({ shape }) => intersectionOf(shape.bounds, window));
  if (shapes.length === 0) return null;
  const size = { width: window.width * scale, height: window.height * scale };
  const outlines = shapes.flatMap(({ shape, key }) =>
    shape.kind === 'path' ? <Outline key={key} shape={shape} /> : [],
  );
  return (
    <View
      aria-hidden
      testID={`markup-${layer}`}
      style={[
        styles.stratum,
        size,
        { left: window.x * scale, top: window.y * scale },
        layer === 'tint' && styles.tint,
        changesOften && styles.apart,
      ]}
    >
      {outlines.length > 0 && (
        <Svg {...size} viewBox={`${window.x} ${window.y} ${window.width} ${window.height}`}>
          {outlines}
        </Svg>
      )}
      {shapes.map(
        ({ shape, key }) => shape.kind === 'text' && <Line key={key} shape={shape} window={window} scale={scale} />,
      )}
    </View>
  );
});

/**
 * A page's markup, with redactions on top. It places itself from the page's top left corner. Mount it beside the page's
 * picture, with no view around it: highlights multiply only with what their own parent holds.
 */
export function MarkupLayer(props: LayerProps) {
  return LAYERS.map((layer) => <Stratum key={layer} layer={layer} {...props} />);
}

const styles = StyleSheet.create({
  stratum: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  apart: Platform.select<object>({ web: { willChange: 'transform' }, default: {} }),
  tint: { mixBlendMode: 'multiply' },
  line: { position: 'absolute', alignItems: 'flex-start', transformOrigin: 'left top' },
});
