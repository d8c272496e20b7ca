import type { ReactElement } from 'react';

import { Counts } from './Counts';
import { Differences } from './Differences';
import { OfferedSettings } from './OfferedSettings';
import { Outcome } from './Outcome';
import { Superseded } from './Superseded';
import { Hint } from '../../components/Hint';
import { Column } from '../../components/Layout';
import { ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RestoreSelection, Offer } from '../../hooks/backup/useRestore';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { KINDS } from '../../types/work';
import { LostFiles } from '../common/LostFiles';

interface Props {
  offer: Offer;
  answers: RestoreSelection;
  onAnswer: (change: Partial<RestoreSelection>) => void;
}

export function Changes({ offer: { backup, preview }, answers, onAnswer }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { added, filledCount, skipped, replaced, differences } = preview.plan;
  const origin = joinDistinct(
    t(`${backup.purpose}.madeOn`, { time: format.dateAndTime(backup.createdAt) }),
    backup.part.total > 1 ? t('backup.part', { ...backup.part }) : null,
  );
  const skips = <Superseded title={t('restore.skips')} records={skipped} />;

  if (!preview.hasChanges) {
    return (
      <Outcome backup={backup} hasChanged={false} hint={origin}>
        <Column style={{ alignSelf: 'stretch' }}>{skips}</Column>
      </Outcome>
    );
  }

  return (
    <ScrollBody>
      <Text variant="heading">{origin}</Text>
      <Hint>{t(differences.length > 0 ? 'restore.youDecide' : 'restore.onlyAdds')}</Hint>
      <LostFiles purpose={backup.purpose} where="inFile" files={backup.lostFiles} />
      <Counts
        title={t('restore.adds')}
        rows={[
          ...KINDS.map((kind) => ({
            label: t(`restore.kinds.${kind}`),
            count: added[kind].length,
          })),
          { label: t('restore.filled'), count: filledCount },
          { label: t('backupFiles.putBack'), count: preview.putBackCount },
        ]}
      />
      <Superseded title={t('restore.replaces')} records={replaced} />
      {skips}
      {differences.length > 0 && (
        <Differences
          differences={differences}
          context={preview}
          choices={answers.choices}
          onChange={(choices) => onAnswer({ choices })}
        />
      )}
      {backup.settings && preview.offeredSettings.length > 0 && (
        <OfferedSettings
          names={preview.offeredSettings}
          inFile={backup.settings}
          ticked={answers.tickedSettings}
          onChange={(tickedSettings) => onAnswer({ tickedSettings })}
        />
      )}
    </ScrollBody>
  );
}
