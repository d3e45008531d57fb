import { Textarea, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';

interface TextFieldProps {
  name: string;
  label: string;
  description?: string;
  placeholder?: string;
  /** The field's schema in the contract. */
  schema: z.ZodType;
  /** Describes the format of a field that has one. */
  invalidText?: string;
  inputMode?: 'decimal' | 'email';
  isMultiline?: boolean;
  isLabelHidden?: boolean;
  readOnly?: boolean;
}

export function TextField({
  name,
  label,
  schema,
  invalidText,
  isMultiline,
  isLabelHidden,
  ...inputProps
}: TextFieldProps): ReactNode {
  const messages = useMessages(commonMessages);

  const validate = (value: string): string | undefined => {
    const issue = schema.safeParse(value).error?.issues[0];
    if (!issue) return undefined;
    if (!value.trim()) return messages.required;

    return issue.code === 'too_big'
      ? messages.tooLong(Number(issue.maximum))
      : (invalidText ?? messages.invalidText);
  };
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { validate },
  });

  const props = {
    ...inputProps,
    ...field,
    ...(isLabelHidden ? { 'aria-label': label } : { label }),
    error: fieldState.error?.message,
    autoComplete: 'off',
    variant: inputProps.readOnly ? 'filled' : 'default',
  };
  return isMultiline ? <Textarea rows={3} {...props} /> : <TextInput {...props} />;
}
