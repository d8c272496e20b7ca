import type { ReactElement } from 'react';

import { reasonTexts } from '../../i18n/lmra/reasons';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Assessment } from '../../types/lmra';
import { Column, Divider } from '../Layout';
import { Text } from '../Text';

/** Lists every reason for a stop. The text colour assumes a solid red background. */
export function StopReasons({ assessment }: { assessment: Assessment }): ReactElement[] {
  return reasonTexts(assessment, useLocalizer()).map(({ title, detail }) => (
    <Column key={title} gap="m">
      <Column style={{ opacity: 0.4 }}>
        <Divider color="onStop" />
      </Column>
      <Column gap="hair">
        <Text variant="label" color="onStop">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="onStop">
            {detail}
          </Text>
        )}
      </Column>
    </Column>
  ));
}
