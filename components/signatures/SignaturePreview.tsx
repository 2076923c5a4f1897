import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { asMarkup, type Signature } from '@/lib/features/signatures/signatures';
import { inflate, type Size } from '@/lib/model/geometry';
import { boxOf, shapesOf } from '@/lib/model/markup';
import { fixed, radius } from '../theme';

/** A saved signature on a scrap of paper, so that dark ink shows in both themes. */
export function SignaturePreview({ signature, width, height }: { signature: Signature } & Size) {
  const markup = useMemo(() => asMarkup(signature), [signature]);
  const drawn = boxOf(markup);
  const box = inflate(drawn, Math.max(drawn.height * 0.12, drawn.width * 0.05));
  return (
    <View aria-hidden style={{ backgroundColor: fixed.paper, borderRadius: radius.sm - 2 }}>
      <Svg width={width} height={height} viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
        {shapesOf(markup).map(
          (shape, i) => shape.kind === 'path' && <Path key={i} d={shape.path} fill={shape.color} />,
        )}
      </Svg>
    </View>
  );
}

/** Signatures have no names of their own: they are numbered within their kind. */
export function useSignatureNames(saved: Signature[] = []) {
  const { t } = useTranslation();
  return (signature: Signature) =>
    t(`signatures.numbered.${signature.kind}`, {
      number: saved.filter(({ kind }) => kind === signature.kind).indexOf(signature) + 1,
    });
}
