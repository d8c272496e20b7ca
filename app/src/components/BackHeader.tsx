import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { size, space } from '../theme/metrics';

interface Props extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** A sheet gets a close button instead of a back arrow. */
  isSheet?: boolean;
  /** `color` sets the colour of the text and the icon for a header on a coloured background. */
  color?: ColorName;
  onBack: () => void;
}

export function BackHeader({
  title,
  subtitle,
  isSheet,
  color,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs" paddingX="xs" style={{ minHeight: size.control }}>
      <IconButton
        icon={isSheet ? 'close' : 'arrow-left'}
        label={t(isSheet ? 'common.close' : 'common.back')}
        color={color}
        onPress={onBack}
      />
      <Column grow style={{ paddingRight: space.s }}>
        {title !== undefined && (
          <Text role="heading" variant="label" color={color} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color={color ?? 'textMuted'} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
