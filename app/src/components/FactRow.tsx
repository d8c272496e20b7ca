import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCompactLayout } from '../theme/useIsCompactLayout';
import type { Fact } from '../types/fact';

/** Shows up to three labelled values in one row of a card. The last takes the remaining width. */
export function FactRow({ facts }: { facts: Fact[] }): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const Line = isCompactLayout ? Column : Row;

  return (
    <Line align="stretch" gap="s" paddingX="l" paddingY="m">
      {facts.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          gap="hair"
          style={
            !isCompactLayout &&
            (index < facts.length - 1 ? { minWidth: '32%', maxWidth: '45%' } : { flex: 1 })
          }
        >
          <Text variant="small" color="textMuted">
            {label}
          </Text>
          {value === null ? (
            <Text variant="label" weight="regular" color="textMuted">
              {t('common.unknown')}
            </Text>
          ) : (
            <Text variant="label" selectable>
              {value}
            </Text>
          )}
        </Column>
      ))}
    </Line>
  );
}
