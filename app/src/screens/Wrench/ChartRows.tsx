import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';

import { ChartCell } from './ChartCell';
import { ChartRowError } from './ChartRowError';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { EMPTY_CHART_ROW } from '../../hooks/tools/useWrenchForm';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { MAX_CHART_ROWS, type RowProblem } from '../../rules/torque/chart';
import type { TypedWrench } from '../../types/torque';

interface Props {
  control: Control<TypedWrench>;
  problems: (RowProblem | null)[];
}

export function ChartRows({ control, problems }: Props): ReactElement {
  const { t } = useLocalizer();
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const [pressureUnit, torqueUnit] = useWatch({ control, name: ['pressureUnit', 'torqueUnit'] });
  const isFull = fields.length >= MAX_CHART_ROWS;

  return (
    <Section title={t('wrenches.chart')} aside={joinDistinct(pressureUnit, torqueUnit)}>
      {fields.map(({ id }, index) => {
        const problem = problems[index];
        const cell = { control, index, problem };

        return (
          <Column key={id} gap="xs">
            <Row gap="xs">
              <Row grow wrap gap="s">
                <ChartCell {...cell} column="pressure" unit={pressureUnit} />
                <ChartCell {...cell} column="torque" unit={torqueUnit} />
              </Row>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('wrenches.removeRow', { row: index + 1 })}
                onPress={() => remove(index)}
              />
            </Row>
            {problem && <ChartRowError control={control} index={index} problem={problem} />}
          </Column>
        );
      })}
      <Button
        icon="plus"
        variant="soft"
        label={isFull ? t('wrenches.maxRows', { max: MAX_CHART_ROWS }) : t('wrenches.addRow')}
        disabled={isFull}
        onPress={() => append(EMPTY_CHART_ROW)}
      />
      <Hint>{t('wrenches.chartHint')}</Hint>
    </Section>
  );
}
