import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '@/hooks/useSettled';
import { boxesOf } from '@/lib/features/redaction/redactEverywhere';
import { searchableTextQuery } from '@/lib/features/redaction/searchableText';
import { messageOf } from '@/lib/i18n/messageOf';
import type { Rect } from '@/lib/model/geometry';
import { findSecrets } from '@/lib/model/redaction/find';
import { pageRanges } from '@/lib/model/redaction/pageRanges';
import { unsearchedPages } from '@/lib/model/redaction/passages';
import { suggestSecrets } from '@/lib/model/redaction/suggest';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../Field';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { space } from '../theme';
import { FindingRow } from './FindingRow';

const TYPING_PAUSE_MS = 150;
const ROWS_AT_A_TIME = 30;

interface Props {
  documentId: string;
  initialQuery?: string;
  onRedact(boxes: { pageId: string; rect: Rect<'page'> }[]): unknown;
  onClose(): void;
}

/** Lists where a phrase stands, or with no phrase what looks private, and hands over boxes for the places ticked. */
export function FindAndRedactSheet({ documentId, initialQuery = '', onRedact, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialQuery);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const query = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const { data: contents, error } = useQuery(searchableTextQuery(documentId));
  const findings = useMemo(
    () => (query ? findSecrets(contents ?? [], query) : suggestSecrets(contents ?? [])),
    [contents, query],
  );
  const unsearched = unsearchedPages(contents ?? []);
  const ticked = findings.filter(({ id }) => !unticked.has(id));
  const allTicked = ticked.length === findings.length;

  function search(text: string) {
    setTyped(text);
    setUnticked(new Set());
    setRowCount(ROWS_AT_A_TIME);
  }

  function toggle(id: string) {
    const next = new Set(unticked);
    if (!next.delete(id)) next.add(id);
    setUnticked(next);
  }

  async function redact() {
    await onRedact(boxesOf(ticked));
    onClose();
  }

  const nothing = !contents ? 'redaction.searching' : query ? 'redaction.noMatch' : 'redaction.noSuggestion';
  return (
    <Sheet title={t('redaction.title')} onClose={onClose}>
      {/* What is typed here is a secret, which the keyboard must not learn. */}
      <Field
        label={t('redaction.query')}
        value={typed}
        onChangeText={search}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="search"
      />
      {error && <Banner kind="error" message={messageOf(error)} />}
      {unsearched.length > 0 && (
        <Banner
          kind="warning"
          message={t('redaction.unsearched', { count: unsearched.length, pages: pageRanges(unsearched) })}
        />
      )}
      {findings.length === 0 ? (
        <Text tone="quiet" role="status" aria-live="polite" centred style={styles.nothing}>
          {!error && t(nothing)}
        </Text>
      ) : (
        <View style={styles.results}>
          {/* Above the list, where neither its length nor the keyboard can push it out of reach. */}
          <Button
            icon="marker"
            label={t('redaction.redact', { count: ticked.length })}
            disabled={ticked.length === 0 || query !== typed.trim()}
            onPress={redact}
          />
          <View style={styles.heading}>
            <Text variant="section" tone="quiet" role="status" aria-live="polite" style={styles.count}>
              {t(query ? 'redaction.matches' : 'redaction.suggestions', { count: findings.length })}
            </Text>
            <Button
              look="plain"
              label={t(allTicked ? 'redaction.selectNone' : 'redaction.selectAll')}
              onPress={() => setUnticked(new Set(allTicked ? findings.map(({ id }) => id) : []))}
            />
          </View>
          <Section>
            {findings.slice(0, rowCount).map((finding) => (
              <FindingRow
                key={finding.id}
                finding={finding}
                ticked={!unticked.has(finding.id)}
                onToggle={() => toggle(finding.id)}
              />
            ))}
          </Section>
          {findings.length > rowCount && (
            <Button look="plain" label={t('redaction.more')} onPress={() => setRowCount(2 * rowCount)} />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  nothing: { paddingVertical: space.xl },
  results: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
  count: { flexGrow: 1, paddingHorizontal: space.xs },
});
