import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasShareSheet, saveFiles, shareFiles } from '@/lib/features/export/deliver';
import type { ExportResult } from '@/lib/features/export/types';
import { notify } from '@/lib/features/notices/notices';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Row } from '../Row';
import { Section } from '../Section';
import { space } from '../theme';
import type { Format } from './formats';

const MOST_QUOTED = 3;

interface Props extends ExportResult {
  format: Format;
  isProtected: boolean;
  onRedactEverywhere(texts: string[]): Promise<void>;
  onDone(): void;
}

export function ExportOutcome({ files, notes, format, isProtected, onRedactEverywhere, onDone }: Props) {
  const { t } = useTranslation();
  const { redaction, stillVisible = [], titleWithheld, madeOfPictures, unreadPages } = notes;
  const quoted = stillVisible.slice(0, MOST_QUOTED).join(', ') + (stillVisible.length > MOST_QUOTED ? ', …' : '');
  const sizeOf = ({ length }: Uint8Array) =>
    length < 1e6
      ? t('export.kilobytes', { size: Math.ceil(length / 1e3) })
      : t('export.megabytes', { size: Math.round(length / 1e5) / 10 });

  async function save() {
    if (!(await saveFiles(files))) return;
    onDone();
    if (hasShareSheet) notify({ kind: 'success', message: t('export.saved', { count: files.length }) });
  }

  const list = (
    <Section>
      {files.map((file) => (
        <Row
          key={file.name}
          icon={isProtected ? 'file-lock-outline' : format.icon}
          accent={format.accent}
          label={file.name}
          detail={sizeOf(file.bytes)}
          onPress={files.length > 1 ? () => shareFiles([file]) : undefined}
        />
      ))}
    </Section>
  );

  return (
    <>
      {files.length === 1 && list}
      {redaction && <Banner kind="success" icon="shield-check-outline" message={t(`export.notes.${redaction}`)} />}
      {stillVisible.length > 0 && (
        <Banner kind="warning" message={t('export.notes.stillVisible', { texts: quoted })}>
          <Button look="plain" label={t('export.notes.redactToo')} onPress={() => onRedactEverywhere(stillVisible)} />
        </Banner>
      )}
      {titleWithheld && <Banner message={t('export.notes.titleWithheld')} />}
      {madeOfPictures && <Banner message={t('export.notes.madeOfPictures')} />}
      {!!unreadPages && <Banner message={t('export.notes.unreadPages', { count: unreadPages })} />}
      <View style={styles.actions}>
        {hasShareSheet && (
          <Button
            icon="share-variant"
            label={t(files.length > 1 ? 'export.shareAll' : 'export.share')}
            onPress={() => shareFiles(files)}
            style={styles.action}
          />
        )}
        <Button
          look={hasShareSheet ? 'outlined' : 'filled'}
          icon={hasShareSheet ? 'folder-outline' : 'download'}
          label={t(hasShareSheet ? 'export.save' : files.length > 1 ? 'export.downloadAll' : 'export.download')}
          onPress={save}
          style={styles.action}
        />
      </View>
      {files.length > 1 && list}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
