import type { Conditions, Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardHints } from './HazardHints';
import { OfficialWarnings } from './OfficialWarnings';
import { WarningsStatus } from './WarningsStatus';
import { joinDistinct } from '../../i18n/joinDistinct';
import type { WeatherContext } from '../../types/weather';
import { Card } from '../Card';
import { Text } from '../Text';

interface Props {
  turbine: Turbine;
  /** The context is null if the phone has no weather. */
  context: WeatherContext | null;
  conditions: Pick<Conditions, 'thunder' | 'icing'>;
}

export function Hazards({ turbine, context, conditions: { thunder, icing } }: Props): ReactElement {
  const { t } = useTranslation();
  const hasIceHint = icing === 'likely' || icing === 'possible';

  return (
    <>
      {context && <OfficialWarnings context={context} />}
      <HazardHints thunder={thunder} icing={icing} turbine={turbine} />
      <Card gap="xs" paddingX="l" paddingY="m">
        <WarningsStatus context={context} />
        <Text variant="small" weight="regular" color="textMuted">
          {joinDistinct(
            hasIceHint ? null : t(`hazards.icing.${icing}`),
            t('hazards.noLightningWatch'),
          )}
        </Text>
      </Card>
    </>
  );
}
