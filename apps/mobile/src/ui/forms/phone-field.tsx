import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { AppText } from '../app-text';
import { FieldFrame } from './field-frame';
import { TextBox } from './text-box';
import { useFormField, type FormFieldProps } from './use-form-field';
import { Row } from '../layout';
import { RADIUS, SPACING, useColors } from '../theme';

const INTERNATIONAL_PREFIX_PATTERN = /^[\s(]*(\+|00)/;

/** Shows the country code that the server assumes, unless the typed number has its own. */
export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onSubmitEditing,
}: Pick<FormFieldProps<Values, Output>, 'control' | 'name' | 'label'> & {
  onSubmitEditing: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { phoneCallingCode } = useAppConfiguration();
  const { value, error, setValue, registerInput } = useFormField({
    control,
    name,
    errorMessage: t('errors.invalid_phone'),
  });
  const showsCallingCode = phoneCallingCode !== null && !INTERNATIONAL_PREFIX_PATTERN.test(value);

  return (
    <FieldFrame label={label} hint={t('signIn.phoneHint')} error={error}>
      <Row gap="sm">
        {showsCallingCode && (
          <View
            accessible
            aria-label={t('signIn.callingCode', { phoneCallingCode })}
            style={[styles.callingCode, { backgroundColor: colors.surfaceMuted }]}
          >
            <AppText variant="bodyStrong">+{phoneCallingCode}</AppText>
          </View>
        )}
        <TextBox
          ref={registerInput}
          aria-label={label}
          accessibilityHint={error ?? t('signIn.phoneHint')}
          value={value}
          onChangeText={setValue}
          isInvalid={Boolean(error)}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="go"
          onSubmitEditing={onSubmitEditing}
          style={styles.input}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  callingCode: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1 },
});
