import type { ReactElement } from 'react';

import { IconLine } from './IconLine';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;

  return (
    <IconLine role="alert" icon="alert-circle" color="stop">
      {message}
    </IconLine>
  );
}
