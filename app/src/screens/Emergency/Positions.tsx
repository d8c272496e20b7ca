import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Notice } from '../../components/Notice';
import { useNow } from '../../hooks/common/useNow';
import type { LivePosition } from '../../hooks/location/usePosition';
import { useFarmNote } from '../../hooks/site/useSiteNotes';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { fixQuality } from '../../i18n/positionFacts';
import { farmNoteFact } from '../../i18n/siteNoteFacts';
import { turbineFacts } from '../../i18n/turbineFacts';
import { isRoughFix } from '../../rules/roughPosition';

interface Props {
  turbine?: Turbine;
  position: LivePosition;
}

/** Shows the register's position and the phone's position separately, since either can be wrong. */
export function Positions({ turbine, position }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const now = useNow();
  const access = useFarmNote(turbine, 'access');
  const { fix, problem, requestPermission } = position;

  const phone = fix
    ? {
        label: t('emergency.phoneFix', { quality: fixQuality(fix, now, localizer) }),
        value: joinDistinct(format.coordinates(fix), isRoughFix(fix) ? t('position.rough') : null),
      }
    : { label: t('emergency.phone'), value: t(`position.${problem ?? 'searching'}`) };

  return (
    <ListCard>
      {turbine && <FactRow facts={[turbineFacts(turbine, t, format).coordinates]} />}
      <FactRow facts={[phone]} />
      {fix && problem === 'unavailable' && (
        <Notice tone="caution" title={t('position.unavailable')} />
      )}
      {problem === 'denied' && (
        <ActionRow
          kind="acts"
          icon="crosshairs-gps"
          title={t('position.allow')}
          onPress={requestPermission}
        />
      )}
      {turbine && <FactRow facts={[farmNoteFact('access', access, t)]} />}
    </ListCard>
  );
}
