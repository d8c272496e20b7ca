import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/settings/useLanguage';
import { ANSWER_TONES } from '../../i18n/lmra/answerTones';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Lmra } from '../../types/lmra';

/** Lists the questions in the wording that the crew saw. Those answered with "No" come first. */
export function Answers({ answers }: Pick<Lmra, 'answers'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompactLayout = useIsCompactLayout();
  const numbered = answers.map((reply, index) => ({ ...reply, number: index + 1 }));
  const answeredNo = numbered.filter(({ answer }) => answer === 'no');
  const others = numbered.filter(({ answer }) => answer !== 'no');

  return (
    <ListCard>
      {[...answeredNo, ...others].map(({ number, wording, answer, note }) => {
        const badge = (
          <Badge tone={ANSWER_TONES[answer ?? 'none']} label={t(`answers.${answer ?? 'none'}`)} />
        );

        return (
          <Row key={number} accessible align="flex-start" gap="s" padding="m">
            <Text
              variant="caption"
              weight="medium"
              color="textMuted"
              style={{ minWidth: 20, flexShrink: 0 }}
            >
              {number}
            </Text>
            <Column grow gap="xs">
              <Text variant="caption" weight={answer === 'no' ? 'semibold' : 'regular'}>
                {wording[language]}
              </Text>
              {note !== '' && (
                <Text variant="caption" color="textMuted">
                  {t('lmra.note', { note })}
                </Text>
              )}
              {isCompactLayout && badge}
            </Column>
            {!isCompactLayout && badge}
          </Row>
        );
      })}
    </ListCard>
  );
}
