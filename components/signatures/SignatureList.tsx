import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { confirm } from '@/lib/features/notices/questions';
import { deleteSignature, makeDefault, SIGNATURE_KINDS, type Signature } from '@/lib/features/signatures/signatures';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Section } from '../Section';
import { Text } from '../Text';
import { space } from '../theme';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';
import { SignaturePreview, useSignatureNames } from './SignaturePreview';

function SignatureRow({ signature, name }: { signature: Signature; name: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, isDefault } = signature;

  async function remove() {
    const question = {
      title: t('signatures.deleteTitle'),
      message: t('signatures.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) await deleteSignature(id);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isDefault}
        label={name}
        onPress={() => makeDefault(id)}
        style={styles.choice}
      >
        <Icon
          name={isDefault ? 'radiobox-marked' : 'radiobox-blank'}
          color={isDefault ? palette.link : palette.quiet}
        />
        <View style={styles.preview}>
          <SignaturePreview signature={signature} width={168} height={64} />
          {isDefault && (
            <Text variant="label" tone="link">
              {t('signatures.default')}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color={palette.danger}
        label={t('signatures.deleteNamed', { name })}
        onPress={remove}
      />
    </View>
  );
}

export function SignatureList({ saved }: { saved: Signature[] }) {
  const { t } = useTranslation();
  const nameOf = useSignatureNames(saved);
  return SIGNATURE_KINDS.filter((kind) => saved.some((each) => each.kind === kind)).map((kind) => (
    <Section key={kind} title={t(`signatures.section.${kind}`)}>
      {saved
        .filter((each) => each.kind === kind)
        .map((signature) => (
          <SignatureRow key={signature.id} signature={signature} name={nameOf(signature)} />
        ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: 0 },
  preview: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
