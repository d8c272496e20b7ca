import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { TONES } from '../../components/tones';
import { useLmraEntry } from '../../hooks/lmra/useLmraDraft';
import { usePendingPhotos } from '../../hooks/photos/usePendingPhotos';
import { useIsCompanyMissing } from '../../hooks/settings/useIsCompanyMissing';
import { findingTitle } from '../../i18n/findingTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { jointResult } from '../../rules/bolts/counts';
import type { SignedJob } from '../../rules/signatures';

const MAX_NAMED_FINDINGS = 2;

/** Lists what is unfinished. Each row opens the screen where it can be finished. */
export function Unfinished({ records }: { records: SignedJob }): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { findings, sheet } = records;
  const jobId = records.job.id;
  const { hasDraft } = useLmraEntry(jobId);
  const pendingPhotos = usePendingPhotos(jobId);
  const isCompanyMissing = useIsCompanyMissing();
  const notChecked = findings
    .filter(({ state }) => state === 'notChecked')
    .map(({ details }) => findingTitle(details, localizer));

  const candidates = [
    {
      titleKey: 'finish.notChecked',
      count: notChecked.length,
      detail: notChecked.length > MAX_NAMED_FINDINGS ? undefined : joinDistinct(...notChecked),
      open: () => navigation.navigate('JobFindings', { jobId }),
    },
    {
      titleKey: 'finish.withoutEnd',
      count: sheet.times.filter(({ to }) => to === null).length,
      detail: t('finish.notInSum'),
      open: () => navigation.navigate('Times', { jobId }),
    },
    {
      titleKey: 'finish.withoutResult',
      count: sheet.bolts.filter((entry) => jointResult(entry) === 'unchecked').length,
      detail: undefined,
      open: () => navigation.navigate('Bolts', { jobId }),
    },
    {
      titleKey: 'finish.draft',
      count: hasDraft ? 1 : 0,
      detail: t('finish.notInPdf'),
      open: () => navigation.navigate('LmraForm', { jobId }),
    },
    {
      titleKey: 'finish.pendingPhotos',
      count: pendingPhotos.count,
      detail: t('finish.notInPdf'),
      open: () => navigation.goBack(),
    },
    {
      titleKey: 'company.enter',
      count: isCompanyMissing ? 1 : 0,
      detail: t('company.missing'),
      open: () => navigation.navigate('Company'),
    },
  ] as const;
  const rows = candidates.filter(({ count }) => count > 0);
  if (rows.length === 0) return null;

  return (
    <Section title={t('finish.unfinished')} aside={t('finish.neverBlocks')}>
      <ListCard>
        {rows.map(({ titleKey, count, detail, open }) => (
          <ActionRow
            key={titleKey}
            icon={TONES.unknown.icon}
            title={t(titleKey, { count })}
            detail={detail}
            onPress={open}
          />
        ))}
      </ListCard>
    </Section>
  );
}
