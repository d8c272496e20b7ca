import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useSigningGesture } from './useSigningGesture';
import { joinDistinct } from '../../i18n/joinDistinct';
import { isDrawn } from '../../rules/signatures';
import { strokesPath } from '../../rules/strokes';
import { useColors } from '../../theme/colors';
import { SIGNATURE_BOX, type Signature, type Stroke } from '../../types/signature';

interface Props {
  signature: Signature;
  isLocked: boolean;
  onStroke: (stroke: Stroke) => void;
}

export function SignaturePad({ signature, isLocked, onStroke }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [padWidth, setPadWidth] = useState(SIGNATURE_BOX.width);
  const { gesture, draft } = useSigningGesture({ signature, isLocked, padWidth, onStroke });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={joinDistinct(
          t(`signature.of.${signature.role}`),
          t(isDrawn(signature) ? 'signature.signed' : 'signature.notSigned'),
        )}
        collapsable={false}
        style={{ aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height }}
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
          style={{ pointerEvents: 'none' }}
        >
          <Path
            d={strokesPath([...signature.strokes, draft])}
            fill="none"
            stroke={colors.text}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
