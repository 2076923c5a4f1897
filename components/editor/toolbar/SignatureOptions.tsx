import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Surface } from '@/components/pages/surface';
import { SignaturePreview, useSignatureNames } from '@/components/signatures/SignaturePreview';
import { chosenSignature, drawSignature } from '@/lib/features/editor/signing';
import { signaturesQuery } from '@/lib/features/signatures/signatures';
import { centreOf } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import { useEditor, useEditorState } from '../editorContext';
import { Option, OptionRow } from './controls';

const CHIP = { width: 84, height: 32 };

export function SignatureOptions({ page, surface }: { page: Page; surface: Surface | null }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { data: saved } = useQuery(signaturesQuery());
  const chosenId = useEditorState((state) => state.signatureId);
  const nameOf = useSignatureNames(saved);
  if (!saved || !surface) return null;
  const middle = () => surface.toPage(page, centreOf({ x: 0, y: 0, ...surface.viewport }));
  return (
    <OptionRow>
      {saved.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('common.nav.signatures')}
          showsHorizontalScrollIndicator={false}
          style={{ flexGrow: 0 }}
        >
          {saved.map((signature) => (
            <Option
              key={signature.id}
              role="radio"
              label={nameOf(signature)}
              chosen={signature === chosenSignature(saved, chosenId)}
              onPress={() => editor.state.setState({ signatureId: signature.id, showsHint: true })}
              style={{ width: CHIP.width + 12, flexShrink: 0 }}
            >
              <SignaturePreview signature={signature} {...CHIP} />
            </Option>
          ))}
        </ScrollView>
      )}
      <Option
        named={saved.length < 2}
        icon="plus"
        label={t('signatures.add.signature')}
        onPress={() => drawSignature(editor, { page, at: middle() })}
      />
    </OptionRow>
  );
}
