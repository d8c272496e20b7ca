import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { fileNameOf } from '../../rules/fileNames';
import { listStrayFiles } from '../../storage/work/strayFiles';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export interface StrayFile {
  uri: string;
  name: string;
  kind: 'jpeg' | 'pdf';
}

/** The folders are read again whenever the screen is focused, because a restore may have changed them. */
export function useStrayFiles(): UseQueryResult<StrayFile[]> {
  const services = useServices();

  async function list(): Promise<StrayFile[]> {
    return (await listStrayFiles(services)).map(({ filePath }) => ({
      uri: services.files.uriOf(filePath),
      name: fileNameOf(filePath),
      kind: filePath.endsWith('.pdf') ? 'pdf' : 'jpeg',
    }));
  }

  return useQuery({
    queryKey: queryKeys.strayFiles,
    queryFn: list,
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

/** Deletes the chosen files, except those that belong to a job again since they were listed. */
export function useDiscardStrayFiles(): Mutation<StrayFile[]> {
  const services = useServices();

  async function discard(chosen: StrayFile[]): Promise<void> {
    const chosenUris = new Set(chosen.map(({ uri }) => uri));

    for (const { filePath } of await listStrayFiles(services)) {
      const uri = services.files.uriOf(filePath);
      if (chosenUris.has(uri)) await services.files.remove(uri);
    }
  }

  return useAppMutation({
    mutationKey: ['discardStrayFiles'],
    mutationFn: discard,
    invalidates: queryKeys.strayFiles,
  });
}
