import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/Layout';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/LocaleProvider';
import type { ChangeGroup } from '../../i18n/restoreChanges';
import { dotted } from '../../rules/dotted';
import type { BackupPart } from '../../types/backup';

interface Props {
  createdAt: string;
  part: BackupPart;
  changes: ChangeGroup[];
}

export function Changes({ createdAt, part, changes }: Props): ReactElement {
  const { t, format } = useWording();
  const origin = dotted(
    t('backup.madeOn', { time: format.dateAndTime(createdAt) }),
    part.total > 1 ? t('backup.part', { ...part }) : null,
  );

  if (changes.length === 0)
    return <EmptyState icon="check-circle-outline" title={t('backup.nothingNew')} hint={origin} />;

  return (
    <ScrollBody>
      <Text variant="heading">{origin}</Text>
      <Hint>{t('backup.keeps')}</Hint>
      {changes.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListCard>
            {rows.map(({ label, count }) => (
              <Row
                key={label}
                accessible
                aria-label={dotted(label, count?.toString())}
                justify="space-between"
                gap="m"
                paddingX="l"
                paddingY="m"
              >
                <Text>{label}</Text>
                {count !== undefined && <Text variant="label">{format.number(count)}</Text>}
              </Row>
            ))}
          </ListCard>
        </Section>
      ))}
    </ScrollBody>
  );
}
