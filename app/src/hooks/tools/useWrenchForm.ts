import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useDeleteWrench, useSaveWrench } from './useWrenches';
import { useServices } from '../../contexts/ServicesContext';
import { useChangeTorqueEntries } from '../../contexts/TorqueContext';
import type { Format } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { findSuspectRow, parseChart, type RowProblem } from '../../rules/torque/chart';
import { cleanWrenchName } from '../../rules/torque/wrenchName';
import type { TypedChartRow, TypedWrench, Wrench } from '../../types/torque';
import { useConfirm } from '../common/useConfirm';
import { useConfirmLeave } from '../common/useConfirmLeave';

export const EMPTY_CHART_ROW: TypedChartRow = { pressure: '', torque: '' };

interface WrenchForm {
  control: Control<TypedWrench>;
  /** `fault` tells what is still wrong, and is null until Save has been tapped. */
  fault: 'fields' | 'tooFewRows' | null;
  rowProblems: (RowProblem | null)[];
  isSaving: boolean;
  save: () => void;
  remove: () => void;
}

/** Edits a wrench, or a new one. It leaves the screen once the wrench is saved or deleted. */
export function useWrenchForm(wrench: Wrench | undefined): WrenchForm {
  const navigation = useNavigation();
  const { t, format } = useLocalizer();
  const confirm = useConfirm();
  const changeEntries = useChangeTorqueEntries();
  const { newId } = useServices();
  const [id] = useState(() => wrench?.id ?? newId());
  const saving = useSaveWrench();
  const deletion = useDeleteWrench();

  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: toTyped(wrench, format),
  });
  const { isDirty, isSubmitted, errors } = formState;
  const [rows, pressureUnit] = useWatch({ control, name: ['rows', 'pressureUnit'] });
  const { chart, problems } = parseChart(rows, pressureUnit);

  const isFinished = saving.isSuccess || deletion.isSuccess;
  useConfirmLeave(isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveUnlessSuspect(entered: Omit<Wrench, 'updatedAt'>): void {
    // Whoever adds a wrench is about to use it, and must not read the pressure of the previous wrench.
    const choose = () => changeEntries({ wrenchId: id });
    const save = () => saving.mutate(entered, { onSuccess: wrench ? undefined : choose });

    const suspect = findSuspectRow(entered.chart);
    if (!suspect) {
      save();
      return;
    }

    const title = t('wrenches.suspectTitle', {
      torque: `${format.plainNumber(suspect.torque)} ${entered.torqueUnit}`,
      pressure: `${format.plainNumber(suspect.pressure)} ${entered.pressureUnit}`,
    });
    confirm({ title, message: t('wrenches.suspectMessage'), action: 'saveAnyway' }, save);
  }

  const submit = handleSubmit(({ name, torqueUnit, calibratedUntil }) => {
    // In a long chart the bad row may be far out of sight.
    const problem = problems.find(Boolean);
    if (problem) setFocus(`rows.${problems.indexOf(problem)}.${problem.column}`);
    if (!chart) return;

    saveUnlessSuspect({
      id,
      name: cleanWrenchName(name),
      pressureUnit,
      torqueUnit,
      chart,
      calibratedUntil,
    });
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

function toTyped(wrench: Wrench | undefined, { fieldNumber }: Format): TypedWrench {
  if (!wrench) {
    return {
      name: '',
      pressureUnit: 'bar',
      torqueUnit: 'Nm',
      calibratedUntil: null,
      rows: [EMPTY_CHART_ROW, EMPTY_CHART_ROW],
    };
  }

  const { name, pressureUnit, torqueUnit, calibratedUntil, chart } = wrench;
  const rows = chart.map(({ pressure, torque }) => ({
    pressure: fieldNumber(pressure),
    torque: fieldNumber(torque),
  }));
  return { name, pressureUnit, torqueUnit, calibratedUntil, rows };
}
