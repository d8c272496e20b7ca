import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { MARK_SHAPES, type MarkShape } from '../../types/mark';

const DISABLED_OPACITY = 0.35;
const SHAPE_ICONS = { arrow: 'arrow-bottom-right', circle: 'circle-outline' } as const;
const LOOKS = {
  unchosen: {
    color: 'text',
    background: 'surface',
    border: 'outline',
    role: 'switch',
    'aria-checked': false,
  },
  chosen: {
    color: 'onPanel',
    background: 'chosen',
    border: 'primary',
    role: 'switch',
    'aria-checked': true,
  },
  action: { color: 'primary', background: 'primarySoft' },
} as const;

interface Props {
  shape: MarkShape | null;
  canUndo: boolean;
  canEnlarge: boolean;
  onChangeShape: (shape: MarkShape | null) => void;
  onUndo: () => void;
  onZoom: () => void;
}

export function PhotoTools({
  shape,
  canUndo,
  canEnlarge,
  onChangeShape,
  onUndo,
  onZoom,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Row wrap align="stretch" gap="s">
      {MARK_SHAPES.map((option) => (
        <Tool
          key={option}
          icon={SHAPE_ICONS[option]}
          label={t(`marks.shapes.${option}`)}
          look={option === shape ? 'chosen' : 'unchosen'}
          onPress={() => onChangeShape(option === shape ? null : option)}
        />
      ))}
      <Tool
        icon="undo"
        label={t('marks.undo')}
        look="action"
        disabled={!canUndo}
        onPress={onUndo}
      />
      <Tool
        icon={canEnlarge ? 'magnify-plus-outline' : 'fit-to-screen-outline'}
        label={t(canEnlarge ? 'marks.enlarge' : 'marks.showWhole')}
        look="action"
        repeatable
        onPress={onZoom}
      />
    </Row>
  );
}

interface ToolProps {
  icon: IconName;
  label: string;
  look: keyof typeof LOOKS;
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, look, ...props }: ToolProps): ReactElement {
  const { color, ...container } = LOOKS[look];
  const minWidth = useIsCompactLayout() ? '40%' : '19%';

  return (
    <Touchable
      {...container}
      {...props}
      aria-label={label}
      corners="control"
      style={[
        { flexGrow: 1, minWidth, minHeight: size.control },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Column align="center" paddingX="s" paddingY="xs">
        <Icon name={icon} color={color} />
        <Text variant="caption" weight="semibold" color={color}>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}
