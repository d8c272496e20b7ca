import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { findLogo, saveLogo } from '../../storage/work/logo';
import type { ImageSize } from '../../types/camera';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';

/** The logo is large enough to print sharply in a report. PNG preserves a transparent background. */
const LOGO_SIZE: ImageSize = { longEdgePx: 400, format: 'png', quality: 1 };

interface Logo {
  dataUrl: string | null;
  choose: () => void;
  remove: () => void;
}

export function useLogo(): Logo {
  const { t } = useTranslation();
  const { workDb, camera, files, resizeImage } = useServices();
  const showToast = useShowToast();

  const { data: dataUrl = null } = useQuery({
    queryKey: queryKeys.logo,
    queryFn: () => findLogo(workDb),
  });
  const save = useAppMutation({
    mutationKey: ['saveLogo'],
    mutationFn: (logo: string | null) => saveLogo(workDb, logo),
    invalidates: queryKeys.logo,
  });

  const choose = useAppMutation({
    mutationKey: ['chooseLogo'],
    exclusive: true,
    mutationFn: async () => {
      const [image] = await camera.pickImages('one');
      if (image === undefined) return;

      const base64 = await files.readBase64(await resizeImage(image.uri, LOGO_SIZE));
      save.mutate(`data:image/png;base64,${base64}`);
    },
    onError: () => showToast({ message: t('settings.logoFailed') }),
  });

  return { dataUrl, choose: () => choose.mutate(), remove: () => save.mutate(null) };
}
