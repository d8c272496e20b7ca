import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { fitCaption, MAX_CAPTION_LENGTH } from '../../rules/photos';
import { changePhoto, deletePhoto, listPhotos } from '../../storage/work/photos';
import type { Photo } from '../../types/photo';
import { useAutosavedText, type AutosavedText } from '../common/useAutosavedText';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export interface ShownPhoto extends Photo {
  uri: string;
}

export function usePhotos(jobId: string): UseQueryResult<ShownPhoto[]> {
  const { workDb, files } = useServices();

  return useQuery({
    queryKey: queryKeys.photos(jobId),
    queryFn: async () => {
      const photos = await listPhotos(workDb, jobId);

      return photos.map((photo) => ({ ...photo, uri: files.uriOf(photo.filePath) }));
    },
  });
}

export function useCaption({ id, jobId, caption }: Photo): AutosavedText {
  const { workDb } = useServices();
  const save = useAppMutation({
    mutationKey: ['saveCaption'],
    mutationFn: (text: string) => changePhoto(workDb, id, { caption: fitCaption(text).caption }),
    invalidates: queryKeys.photos(jobId),
  });

  return useAutosavedText(caption, save, (text) => fitCaption(text).length <= MAX_CAPTION_LENGTH);
}

export function useDeletePhoto(photo: Photo, onDeleted: () => void): Mutation {
  const services = useServices();

  return useAppMutation({
    mutationKey: ['deletePhoto'],
    mutationFn: () => deletePhoto(services, photo),
    invalidates: queryKeys.jobs,
    onSuccess: onDeleted,
  });
}
