import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FindingRow } from '../../components/findings/FindingRow';
import type { OpenFinding } from '../../types/finding';

interface Props {
  finding: OpenFinding;
  detail?: string;
  today: string;
}

/** A tap opens the finding in its latest job, or by itself if no job on this phone has it. */
export function OpenFindingRow({ finding, detail, today }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: findingId, jobId, turbine, details } = finding;

  function open(): void {
    if (jobId !== null) navigation.navigate('Finding', { jobId, findingId });
    else navigation.navigate('FindingWithoutJob', { turbineId: turbine.id, findingId });
  }

  return <FindingRow details={details} detail={detail} today={today} onPress={open} />;
}
