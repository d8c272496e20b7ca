import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps } from './Segments';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { size } from '../theme/metrics';
import { useIsCompactLayout } from '../theme/useIsCompactLayout';

/**
 * Only the layout with three options a row has room for an icon. Two options have long names, and
 * four or five are narrow. With `fit`, a row takes as many options as their names allow.
 */
const LAYOUTS = {
  2: { share: '40%', minHeight: size.largeControl, hasIcon: false },
  3: { share: '25%', minHeight: size.largeControl, hasIcon: true },
  4: { share: '20%', minHeight: size.target, hasIcon: false },
  5: { share: 'auto', minHeight: size.control, hasIcon: false },
  fit: { share: 'auto', minHeight: size.target, hasIcon: false },
} as const;

interface Props<Value extends string> extends ChoiceProps<Value> {
  perRow?: keyof typeof LAYOUTS;
  /** Dense options are only as high as a glove needs, for a form with many choices. */
  dense?: boolean;
  /** This icon is shown in any layout. */
  getOptionIcon?: (option: Value) => IconName | undefined;
  /** This option is shown in red when it is chosen. */
  stopOption?: Value;
  repeatable?: boolean;
}

/** Shows the options as large buttons that can be tapped with gloves. */
export function Choices<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  perRow = 3,
  dense = false,
  getOptionIcon,
  stopOption,
  repeatable,
  onChange,
}: Props<Value>): ReactElement {
  const { share, hasIcon } = LAYOUTS[perRow];
  const minHeight = dense ? size.target : LAYOUTS[perRow].minHeight;
  const flexBasis = useIsCompactLayout() ? 'auto' : share;

  return (
    <Row wrap role="radiogroup" aria-label={label} align="stretch" gap={perRow === 5 ? 'xs' : 's'}>
      {options.map((option) => {
        const chosenLook = option === stopOption ? STOP : CHOSEN;
        const { icon, color, ...containerColors } = option === value ? chosenLook : UNCHOSEN;
        const shownIcon = getOptionIcon?.(option) ?? (hasIcon ? icon : undefined);

        return (
          <Touchable
            key={option}
            {...containerColors}
            role="radio"
            aria-label={getOptionLabel(option)}
            aria-checked={option === value}
            corners="control"
            style={{ flexGrow: 1, flexBasis, maxWidth: '100%', minHeight }}
            repeatable={repeatable}
            onPress={() => onChange(option)}
          >
            <Row
              justify="center"
              gap="xs"
              padding="icon"
              paddingX={perRow === 'fit' ? 'm' : 'icon'}
            >
              {shownIcon && <Icon name={shownIcon} color={color} />}
              <Text
                variant={perRow === 5 ? 'caption' : 'label'}
                weight="semibold"
                color={color}
                align="center"
              >
                {getOptionLabel(option)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface Look {
  icon?: IconName;
  color: ColorName;
  background: ColorName;
  border: ColorName;
}

const UNCHOSEN: Look = { color: 'text', background: 'surface', border: 'outline' };
const CHOSEN: Look = {
  icon: 'check-bold',
  color: 'onPanel',
  background: 'chosen',
  border: 'primary',
};
const STOP: Look = { icon: 'alert-octagon', color: 'onStop', background: 'stop', border: 'stop' };
