import type { Turbine } from '@turmlog/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollBody } from '../../components/Screen';
import { useIsDirectoryMissing } from '../../hooks/directory/useDirectorySync';
import { useFavorites } from '../../hooks/directory/useFavorites';
import { useTurbine } from '../../hooks/directory/useTurbines';
import { DownloadCard } from '../FirstLaunch/DownloadCard';

interface Props {
  turbineId: string;
  /** `goneFallback` replaces the default message that the turbine has left the register. */
  goneFallback?: ReactElement;
  children: (turbine: Turbine) => ReactNode;
}

/** Loads a turbine and renders the children with it, or says that it has left the register. */
export function WithTurbine({ turbineId, goneFallback, children }: Props): ReactElement {
  const query = useTurbine(turbineId);
  const isDirectoryMissing = useIsDirectoryMissing();

  if (isDirectoryMissing && query.data === null) {
    return (
      <ScrollBody>
        <DownloadCard />
      </ScrollBody>
    );
  }

  return (
    <QueryBoundary query={query}>
      {(turbine) =>
        turbine ? children(turbine) : (goneFallback ?? <Gone turbineId={turbineId} />)
      }
    </QueryBoundary>
  );
}

function Gone({ turbineId }: { turbineId: string }): ReactElement {
  const { t } = useTranslation();
  const favorite = useFavorites().data?.find(({ turbine }) => turbine.id === turbineId);

  return (
    <EmptyState
      icon="wind-turbine-alert"
      title={t('turbine.gone')}
      hint={t('turbine.goneHint', { name: favorite?.turbine.name ?? turbineId })}
    />
  );
}
