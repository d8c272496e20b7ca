import type { Conditions, Turbine, Warnings } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardHints } from './HazardHints';
import { OfficialWarnings } from './OfficialWarnings';
import { WarningsStatus } from './WarningsStatus';
import { dotted } from '../../rules/dotted';
import { Card } from '../Card';
import { Text } from '../Text';

interface Props {
  turbine: Turbine;
  current: Conditions;
  warnings: Warnings;
  now: Date;
}

export function Hazards({
  turbine,
  current: { thunder, icing },
  warnings,
  now,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasIceHint = icing === 'likely' || icing === 'possible';

  return (
    <>
      <OfficialWarnings warnings={warnings} now={now} />
      <HazardHints thunder={thunder} icing={icing} turbine={turbine} />
      <Card gap="xs" paddingX="l" paddingY="m">
        <WarningsStatus warnings={warnings} now={now} />
        <Text variant="small" weight="regular" color="textMuted">
          {dotted(hasIceHint ? null : t(`hazards.icing.${icing}`), t('hazards.noLightningWatch'))}
        </Text>
      </Card>
    </>
  );
}
