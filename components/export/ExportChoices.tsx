import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '@/lib/model/document';
import { hasAmounts } from '@/lib/model/paperwork/analyse';
import { Button } from '../Button';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { Section } from '../Section';
import { FORMATS, type Format } from './formats';
import { ProtectionSwitch } from './ProtectionSwitch';
import { usePasswordEntry } from './usePasswordEntry';

interface Props {
  document: Document;
  onExport(format: Format, password?: string): void;
  /** A CSV has a preview of its own. */
  onCsv(): void;
}

export function ExportChoices({ document, onExport, onCsv }: Props) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(FORMATS[0]);
  const isAllowed = (format: Format) => format.canBeProtected || !document.passwordProtected;
  const chosen = isAllowed(picked) ? picked : FORMATS[0];
  const entry = usePasswordEntry((password) => onExport(chosen, password));
  return (
    <>
      <Section>
        {FORMATS.map((format) => (
          <Row
            key={format.id}
            role="radio"
            icon={format.icon}
            accent={format.accent}
            label={t(`export.formats.${format.id}.name`)}
            detail={t(isAllowed(format) ? `export.formats.${format.id}.detail` : 'export.password.unavailable')}
            trailing={format.needsPro && <ProBadge />}
            checked={format === chosen}
            disabled={!isAllowed(format)}
            onPress={() => setPicked(format)}
          />
        ))}
        {hasAmounts(document.category) && (
          <Row
            icon="file-delimited-outline"
            accent="amber"
            label="CSV"
            detail={t(document.passwordProtected ? 'export.password.unavailable' : 'filing.csv.title')}
            trailing={<ProBadge />}
            disabled={document.passwordProtected}
            onPress={onCsv}
          />
        )}
      </Section>
      {chosen.canBeProtected && (
        <ProtectionSwitch
          document={document}
          note={document.passwordProtected ? t('export.password.notStored') : undefined}
        />
      )}
      {document.passwordProtected && entry.fields}
      <Button
        icon="export-variant"
        label={t('export.start')}
        onPress={document.passwordProtected ? entry.submit : () => onExport(chosen)}
      />
    </>
  );
}
