import type { Conditions, Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/LocaleProvider';
import { iceDistanceM } from '../../rules/weather/ice';
import { Notice } from '../Notice';

interface Props extends Pick<Conditions, 'thunder' | 'icing'> {
  turbine: Turbine;
}

/** Shows the app's own hints on thunder and icing, which are not official warnings. */
export function HazardHints({ thunder, icing, turbine }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = iceDistanceM(turbine);

  return (
    <>
      {thunder && (
        <Notice
          tone="caution"
          icon="weather-lightning"
          title={t('hazards.thunder')}
          detail={t('hazards.thunderHint')}
        />
      )}
      {(icing === 'likely' || icing === 'possible') && (
        <Notice
          tone="caution"
          icon="snowflake"
          title={t(`hazards.icing.${icing}`)}
          detail={
            distanceM === null
              ? t('hazards.iceDistanceUnknown')
              : t('hazards.iceDistance', { distance: format.length(distanceM) })
          }
        />
      )}
    </>
  );
}
