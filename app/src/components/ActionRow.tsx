import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ListItemText } from './ListItemText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { joinDistinct } from '../i18n/joinDistinct';
import { size } from '../theme/metrics';

const TRAILING_ICONS = {
  opens: 'chevron-right',
  leaves: 'open-in-new',
  acts: null,
  deletes: null,
} as const;

interface Props {
  icon?: IconName;
  title: string;
  detail?: string;
  /** The kind says whether the row opens a screen, opens a web page, acts in place or deletes. */
  kind?: keyof typeof TRAILING_ICONS;
  busy?: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  title,
  detail,
  kind = 'opens',
  busy = false,
  onPress,
}: Props): ReactElement {
  const deletes = kind === 'deletes';
  const trailingIcon = TRAILING_ICONS[kind];

  return (
    <Touchable
      role={kind === 'leaves' ? 'link' : 'button'}
      aria-label={joinDistinct(title, detail)}
      aria-busy={busy}
      disabled={busy}
      style={{ minHeight: size.control }}
      onPress={onPress}
    >
      <Row gap="m" paddingX="l" paddingY="m">
        {icon && <Icon name={icon} color={deletes ? 'stop' : 'textMuted'} />}
        <ListItemText title={title} detail={detail} color={deletes ? 'stop' : 'text'} />
        {busy ? <Spinner /> : trailingIcon && <Icon name={trailingIcon} color="outline" />}
      </Row>
    </Touchable>
  );
}
