import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { TwoLines } from './TwoLines';
import { dotted } from '../rules/turbineLabels';
import { size } from '../theme/metrics';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** A row opens something, does something in place, or deletes something. */
  kind?: 'opens' | 'acts' | 'deletes';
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

  return (
    <Touchable
      aria-label={dotted(title, detail)}
      aria-busy={busy}
      disabled={busy}
      style={{ minHeight: size.control }}
      onPress={() => onPress()}
    >
      <Row gap="m" paddingX="l" paddingY="m">
        <Icon name={icon} color={deletes ? 'stop' : 'textMuted'} />
        <TwoLines title={title} detail={detail} color={deletes ? 'stop' : 'text'} />
        {busy ? <Spinner /> : kind === 'opens' && <Icon name="chevron-right" color="outline" />}
      </Row>
    </Touchable>
  );
}
