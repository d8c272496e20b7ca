import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useFormat } from '../../i18n/LocaleProvider';

interface Props {
  title: string;
  rows: { label: string; count: number }[];
}

/** Lists the rows whose count is above zero. */
export function Counts({ title, rows }: Props): ReactElement | null {
  const format = useFormat();
  const shown = rows.filter(({ count }) => count > 0);
  if (shown.length === 0) return null;

  return (
    <Section title={title}>
      <ListCard>
        {shown.map(({ label, count }) => (
          <Row
            key={label}
            accessible
            aria-label={joinDistinct(label, String(count))}
            gap="m"
            paddingX="l"
            paddingY="m"
          >
            <Text grow>{label}</Text>
            <Text variant="label">{format.number(count)}</Text>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
