import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/FieldError';
import { NumberError } from '../../components/NumberError';
import type { RowProblem } from '../../rules/torque/chart';
import type { TypedWrench } from '../../types/torque';

interface Props {
  control: Control<TypedWrench>;
  index: number;
  problem: RowProblem;
}

export function ChartRowError({ control, index, problem }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `rows.${index}.${problem.column}` });

  return problem.kind === 'number' ? (
    <NumberError problem={problem.problem} onCorrect={field.onChange} />
  ) : (
    <FieldError message={t(`wrenches.rowProblem.${problem.kind}`)} />
  );
}
