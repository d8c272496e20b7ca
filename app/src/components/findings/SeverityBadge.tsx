import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Severity } from '../../types/finding';
import { Badge } from '../Badge';

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();

  return (
    <Badge
      tone={severity === 'major' ? 'stop' : 'caution'}
      label={t(`finding.severities.${severity}`)}
    />
  );
}
