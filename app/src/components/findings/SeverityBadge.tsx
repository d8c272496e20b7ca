import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SEVERITY_TONES } from '../../rules/conditionTones';
import type { Severity } from '../../types/finding';
import { Badge } from '../Badge';

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();

  return <Badge tone={SEVERITY_TONES[severity]} label={t(`finding.severities.${severity}`)} />;
}
