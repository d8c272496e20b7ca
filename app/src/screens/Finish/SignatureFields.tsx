import type { ReactElement } from 'react';

import { SignaturePad } from './SignaturePad';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useConfirmDeleteSignature } from '../../hooks/signatures/useConfirmDeleteSignature';
import type { SignatureForm } from '../../hooks/signatures/useSignatureForm';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { isDrawn } from '../../rules/signatures';
import { useColors } from '../../theme/colors';
import { radius, size } from '../../theme/metrics';

const MAX_NAME_LENGTH = 80;

interface Props {
  form: SignatureForm;
  showsErrors: boolean;
}

export function SignatureFields({ form, showsErrors }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { outline } = useColors();
  const confirmDelete = useConfirmDeleteSignature();
  const { signature, isLocked, changeStrokes } = form;
  const { role, name, strokes, signedAt } = signature;
  const hasError = showsErrors && form.lacksName;

  function signAgain(): void {
    confirmDelete(() => changeStrokes([]));
  }

  return (
    <>
      {!isLocked && (
        <Input
          aria-label={t(`signature.nameOf.${role}`)}
          placeholder={t(`signature.nameOf.${role}`)}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          invalid={hasError}
          value={name}
          onChangeText={form.changeName}
        />
      )}
      {hasError && <FieldError message={t('signature.nameMissing')} />}
      <Card style={{ borderColor: outline, borderWidth: 1.5, borderRadius: radius.control }}>
        <SignaturePad
          signature={signature}
          isLocked={isLocked}
          onStroke={(stroke) => changeStrokes([...strokes, stroke])}
        />
        <Column paddingX="l">
          <Divider />
          <Row
            wrap
            justify="space-between"
            style={{ minHeight: size.control, alignContent: 'center' }}
          >
            <Text variant="caption" color="textMuted">
              {isDrawn(signature)
                ? joinDistinct(isLocked ? name : null, format.dayAndTime(signedAt))
                : t('signature.signHere')}
            </Text>
            {isDrawn(signature) && !isLocked && (
              <IconButton
                icon="undo"
                color="primary"
                repeatable
                label={t('signature.undoStroke')}
                onPress={() => changeStrokes(strokes.slice(0, -1))}
              />
            )}
            {isDrawn(signature) && (
              <TextButton label={t('signature.signAgain')} onPress={signAgain} />
            )}
          </Row>
        </Column>
      </Card>
    </>
  );
}
