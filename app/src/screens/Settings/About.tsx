import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import manifest from '../../../package.json';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { SmallPrint } from '../../components/SmallPrint';
import { useShareErrorLog } from '../../hooks/common/useErrorLog';
import { useLinks } from '../../hooks/common/useLinks';

export function About(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPublisherPage } = useLinks();
  const shareErrorLog = useShareErrorLog(manifest.version);

  return (
    <>
      <Section title={t('about.title')}>
        <ListCard>
          <ActionRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            detail={t('about.privacyHint')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ActionRow
            icon="information-outline"
            title={t('sources.title')}
            onPress={() => navigation.navigate('Sources')}
          />
          <ActionRow
            icon="domain"
            kind="leaves"
            title={t('about.legalNotice')}
            onPress={() => openPublisherPage('legalNoticeUrl')}
          />
          <ActionRow
            icon="file-document-outline"
            kind="leaves"
            title={t('billing.terms')}
            onPress={() => openPublisherPage('termsUrl')}
          />
          <ActionRow
            icon="bug-outline"
            kind="acts"
            title={t('errorLog.share')}
            detail={t('errorLog.hint')}
            onPress={() => shareErrorLog.mutate()}
          />
        </ListCard>
      </Section>
      <SmallPrint>{t('about.version', { version: manifest.version })}</SmallPrint>
    </>
  );
}
