import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import type { JobForm } from '../../hooks/jobs/useJobForm';
import { joinDistinct } from '../../i18n/joinDistinct';
import type { Job } from '../../types/job';

const AS_IF_TYPED = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

interface Props {
  form: JobForm;
  job: Job;
  customer: string;
}

/**
 * A crew often repeats the same work at the next turbine. The date, the order number and the lift
 * plan belong to one job, so they are not copied.
 */
export function LikeLastJob({ form, job, customer }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, taskType, activity } = job;

  function copy(): void {
    form.setValue('title', title, AS_IF_TYPED);
    form.setValue('taskType', taskType, AS_IF_TYPED);
    form.setValue('customer', customer, AS_IF_TYPED);
    if (activity !== null) form.setValue('activity', activity, AS_IF_TYPED);
  }

  return (
    <ActionRow
      kind="acts"
      icon="content-copy"
      title={t('jobForm.likeLast')}
      detail={joinDistinct(
        title,
        t(`taskTypes.${taskType}`),
        activity && t(`activities.${activity}`),
        customer,
      )}
      onPress={copy}
    />
  );
}
