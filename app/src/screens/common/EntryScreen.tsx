import { type ReactElement, type ReactNode, useState } from 'react';

import { JobHeader } from './JobHeader';
import { WithJob } from './WithJob';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServicesContext';
import type { EntrySlot } from '../../hooks/sheet/useEntryForm';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';
import { entriesOf } from '../../rules/serviceSheet';
import type { Job } from '../../types/job';
import type { ServiceSheet, SheetList } from '../../types/serviceSheet';

interface Props<L extends SheetList> {
  title: string;
  jobId: string;
  list: L;
  /** Without an id, the form makes a new entry. */
  entryId: string | undefined;
  children: (slot: EntrySlot<L>, job: Job, sheet: ServiceSheet) => ReactNode;
}

/** Loads what the form of a time, part or bolt entry needs, under the job's header. */
export function EntryScreen<L extends SheetList>({
  title,
  jobId,
  list,
  entryId,
  children,
}: Props<L>): ReactElement {
  const { newId } = useServices();
  const [id] = useState(() => entryId ?? newId());
  const query = useServiceSheet(jobId);

  function renderForm(job: Job, sheet: ServiceSheet): ReactNode {
    const saved = entriesOf(sheet, list).find((entry) => entry.id === id);

    return children({ jobId, list, id, saved }, job, sheet);
  }

  return (
    <Screen>
      <JobHeader jobId={jobId} title={title} />
      <WithJob jobId={jobId}>
        {(job) => <QueryBoundary query={query}>{(sheet) => renderForm(job, sheet)}</QueryBoundary>}
      </WithJob>
    </Screen>
  );
}
