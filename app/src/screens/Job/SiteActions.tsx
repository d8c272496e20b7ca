import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useLinks } from '../../hooks/common/useLinks';
import { useTurbine } from '../../hooks/directory/useTurbines';
import { useFarmNote } from '../../hooks/site/useSiteNotes';
import { toDialableNumber } from '../../rules/phoneNumber';
import { isRoughRegisterPosition } from '../../rules/roughPosition';
import { nameAndSite } from '../../rules/turbineLabels';
import type { Job } from '../../types/job';

export function SiteActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections, dial } = useLinks();
  // The register may have corrected the position since the job saved its copy of the turbine.
  const turbine = useTurbine(job.turbine.id).data ?? job.turbine;
  const controlRoom = useFarmNote(turbine, 'controlRoom');
  const toDial = controlRoom && toDialableNumber(controlRoom.text);

  return (
    <>
      <Row wrap gap="s">
        {!turbine.offshore && (
          <Button
            grow
            variant="soft"
            icon="navigation-variant-outline"
            label={t('turbine.navigate')}
            onPress={() => openDirections(turbine)}
          />
        )}
        {toDial === null ? (
          <Button
            grow
            variant="soft"
            icon="plus"
            label={t('siteNotes.addControlRoom')}
            onPress={() =>
              navigation.navigate('SiteNotes', {
                turbineId: turbine.id,
                label: nameAndSite(turbine),
              })
            }
          />
        ) : (
          <Button
            grow
            variant="soft"
            icon="phone"
            label={t('siteNotes.callControlRoom')}
            onPress={() => dial(toDial)}
          />
        )}
      </Row>
      {isRoughRegisterPosition(turbine) && (
        <Notice tone="caution" title={t('turbine.rough')} detail={t('turbine.roughHint')} />
      )}
    </>
  );
}
