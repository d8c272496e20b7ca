import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { About } from './About';
import { BackupSettings } from './BackupSettings';
import { CompanyFields } from './CompanyFields';
import { DataSettings } from './DataSettings';
import { ExportAll } from './ExportAll';
import { LimitSettings } from './LimitSettings';
import { StrayFilesRow } from './StrayFilesRow';
import { Subscription } from './Subscription';
import { BackHeader } from '../../components/BackHeader';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { useSettings } from '../../contexts/SettingsContext';
import { useChangeSettings } from '../../hooks/settings/useChangeSettings';
import type { ScreenProps } from '../../types/navigation';
import { DamagedWorkNotice } from '../Failure/DamagedWorkNotice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const change = useChangeSettings();

  return (
    <Screen>
      <BackHeader title={t('settings.title')} onBack={() => navigation.goBack()} />
      <ScrollBody>
        <DamagedWorkNotice />
        <Subscription />
        <LimitSettings />
        <Section title={t('settings.units')}>
          <Segments
            label={t('settings.units')}
            options={['metric', 'imperial']}
            getOptionLabel={(units) => t(`settings.${units}`)}
            value={settings.units}
            onChange={(units) => change({ units })}
          />
        </Section>
        <Section title={t('settings.language')}>
          <Segments
            label={t('settings.language')}
            options={['system', 'de', 'en']}
            getOptionLabel={(language) => t(`settings.languages.${language}`)}
            value={settings.language}
            onChange={(language) => change({ language })}
          />
        </Section>
        <Section title={t('settings.reports')}>
          <CompanyFields />
          <ExportAll />
        </Section>
        <BackupSettings />
        <StrayFilesRow />
        <DataSettings />
        <About />
      </ScrollBody>
    </Screen>
  );
}
