import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import { useDeleteWrench, useSaveWrench } from './useWrenches';
import { useServices } from '../contexts/ServicesContext';
import type { Format } from '../i18n/createLocale';
import { useFormat } from '../i18n/LocaleProvider';
import { readChart, type RowProblem } from '../rules/torque/chart';
import { cleanWrenchName } from '../rules/torque/wrenchName';
import type { TypedChartRow, TypedWrench, Wrench } from '../types/torque';

export const EMPTY_CHART_ROW: TypedChartRow = { pressure: '', torque: '' };

interface WrenchForm {
  control: Control<TypedWrench>;
  /** Once Save has been tapped, what is still wrong. */
  fault: 'fields' | 'tooFewRows' | null;
  rowProblems: (RowProblem | null)[];
  isSaving: boolean;
  save: () => void;
  remove: () => void;
}

/** Edits a wrench, or a new one. It leaves the screen once the wrench is saved or deleted. */
export function useWrenchForm(wrench: Wrench | undefined): WrenchForm {
  const navigation = useNavigation();
  const format = useFormat();
  const { newId } = useServices();
  const [id] = useState(() => wrench?.id ?? newId());
  const saving = useSaveWrench();
  const deletion = useDeleteWrench();

  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: toTyped(wrench, format),
  });
  const { isDirty, isSubmitted, errors } = formState;
  const [rows, pressureUnit] = useWatch({ control, name: ['rows', 'pressureUnit'] });
  const { chart, problems } = readChart(rows, pressureUnit);

  const isFinished = saving.isSuccess || deletion.isSuccess;
  useAskBeforeLeaving(isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submit = handleSubmit(({ name, torqueUnit }) => {
    // In a long chart the bad row may be far out of sight.
    const problem = problems.find(Boolean);
    if (problem) setFocus(`rows.${problems.indexOf(problem)}.${problem.column}`);
    if (chart) saving.mutate({ id, name: cleanWrenchName(name), pressureUnit, torqueUnit, chart });
  });

  function findFault(): WrenchForm['fault'] {
    if (errors.name || problems.some(Boolean)) return 'fields';

    return chart ? null : 'tooFewRows';
  }

  return {
    control,
    // Half-typed rows are all wrong in some way, so nothing is marked before the first try to save.
    fault: isSubmitted ? findFault() : null,
    rowProblems: isSubmitted ? problems : [],
    isSaving: saving.isPending,
    save: () => void submit(),
    remove: () => deletion.mutate(id),
  };
}

function toTyped(wrench: Wrench | undefined, { plainNumber }: Format): TypedWrench {
  if (!wrench) {
    return {
      name: '',
      pressureUnit: 'bar',
      torqueUnit: 'Nm',
      rows: [EMPTY_CHART_ROW, EMPTY_CHART_ROW],
    };
  }

  // "770.125" would be refused as ambiguous, where "770.1250" is not.
  const asText = (value: number) => plainNumber(value).replace(/[.,]\d{3}$/, '$&0');

  const { name, pressureUnit, torqueUnit, chart } = wrench;
  const rows = chart.map(({ pressure, torque }) => ({
    pressure: asText(pressure),
    torque: asText(torque),
  }));
  return { name, pressureUnit, torqueUnit, rows };
}
