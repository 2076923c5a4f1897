import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { toggleOcrLanguage, useOcrLanguages } from '@/lib/features/settings/language';
import { defaultFilterSetting, languageSetting, THEMES, themeSetting } from '@/lib/features/settings/settings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/languages';
import { FILTERS } from '@/lib/model/page';
import { BackupSection } from '../backup/BackupSection';
import { SystemSearchSection } from '../desktop/SystemSearchSection';
import { LockRow } from '../lock/LockRow';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SyncSection } from '../sync/SyncSection';
import { Text } from '../Text';
import { OptionRow } from './OptionRow';
import { PlanSection } from './PlanSection';

export function Settings() {
  const { t } = useTranslation();
  return (
    <Screen leading="menu" icon="cog-outline" title={t('common.nav.settings')}>
      <PlanSection />
      <Section title={t('settings.scanning')}>
        <OptionRow
          label={t('settings.defaultFilter')}
          icon="image-filter-black-white"
          accent="amber"
          options={FILTERS}
          nameOf={(filter) => t(`common.filter.${filter}`)}
          chosen={[defaultFilterSetting.useValue()]}
          onPick={defaultFilterSetting.set}
        />
        <OptionRow
          multiple
          label={t('settings.ocrLanguages')}
          note={t('settings.ocrNote')}
          icon="text-recognition"
          accent="blue"
          options={LANGUAGES}
          nameOf={(language) => LANGUAGE_NAMES[language]}
          chosen={useOcrLanguages()}
          onPick={toggleOcrLanguage}
        />
      </Section>
      <Section title={t('settings.appearance')}>
        <OptionRow
          label={t('settings.language')}
          icon="translate"
          accent="amber"
          options={[null, ...LANGUAGES]}
          nameOf={(language) => (language ? LANGUAGE_NAMES[language] : t('settings.likeDevice'))}
          chosen={[languageSetting.useValue()]}
          onPick={languageSetting.set}
        />
        <OptionRow
          label={t('settings.theme')}
          icon="theme-light-dark"
          accent="violet"
          options={THEMES}
          nameOf={(theme) => t(theme === 'system' ? 'settings.likeDevice' : `settings.themes.${theme}`)}
          chosen={[themeSetting.useValue()]}
          onPick={themeSetting.set}
        />
      </Section>
      <SyncSection />
      <BackupSection />
      <SystemSearchSection />
      <Section title={t('settings.privacy')} note={t('settings.privacyNote')}>
        <LockRow />
      </Section>
      <Text variant="caption" tone="quiet" centred>
        {t('common.appName')} · {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
