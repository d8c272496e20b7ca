import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Input } from '../../components/Input';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RowProblem } from '../../rules/torque/chart';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { ChartRow, TypedWrench } from '../../types/torque';

interface Props {
  control: Control<TypedWrench>;
  index: number;
  column: keyof ChartRow;
  unit: string;
  problem: RowProblem | null | undefined;
}

export function ChartCell({ control, index, column, unit, problem }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const {
    field: { ref, value, onChange },
  } = useController({ control, name: `rows.${index}.${column}` });

  return (
    <Column grow>
      <Input
        ref={ref}
        aria-label={t(`wrenches.cell.${column}`, { row: index + 1 })}
        inputMode="decimal"
        invalid={problem?.column === column}
        // With large text the number needs the full width, so the unit becomes the placeholder.
        placeholder={isCompactLayout ? unit : undefined}
        after={
          !isCompactLayout && (
            <Text variant="caption" color="textMuted">
              {unit}
            </Text>
          )
        }
        value={value}
        onChangeText={onChange}
      />
    </Column>
  );
}
