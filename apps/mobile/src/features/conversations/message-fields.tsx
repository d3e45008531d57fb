import { MAX_MESSAGE_LENGTH, type ConversationUnit } from '@portal/contract/conversations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { EmergencyCallButton } from '../../ui/contact-buttons';
import { ChoiceField } from '../../ui/forms/choice-field';
import { TextField } from '../../ui/forms/text-field';
import { Notice } from '../../ui/notice';
import { AttachmentsField } from './attachments-field';
import type { MessageFormControl } from './use-message-form';

interface MessageFieldsProps {
  control: MessageFormControl;
  /** With several, the user chooses one. */
  units: ConversationUnit[];
}

function MessageTextField({ control }: { control: MessageFormControl }): ReactNode {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'text' }).trim();

  // The input has no maxLength, which would cut pasted text without a notice.
  return (
    <TextField
      multiline
      control={control}
      name="text"
      label={t('conversations.message')}
      errorMessage={
        length > MAX_MESSAGE_LENGTH
          ? t('conversations.messageTooLong', { maxLength: MAX_MESSAGE_LENGTH, length })
          : t('conversations.messageError')
      }
    />
  );
}

export function MessageFields({ control, units }: MessageFieldsProps): ReactNode {
  const { t } = useTranslation();
  const unitId = useWatch({ control, name: 'unitId' });
  const unit = units.find(({ id }) => id === unitId);
  const hasSeveralHospitals = new Set(units.map(({ hospital }) => hospital.name)).size > 1;

  return (
    <>
      {units.length > 1 && (
        <ChoiceField
          control={control}
          name="unitId"
          label={t('conversations.recipient')}
          errorMessage={t('conversations.recipientError')}
          options={units.map(({ id, name, hospital }) => ({
            value: id,
            label: hasSeveralHospitals ? `${name}, ${hospital.name}` : name,
          }))}
        />
      )}
      <Notice
        tone="warning"
        title={t('conversations.emergencyTitle')}
        message={
          unit
            ? t('conversations.replyTime', { unitName: unit.name, count: unit.replyDays })
            : t('conversations.emergencyMessage')
        }
      >
        <EmergencyCallButton variant="emergencySecondary" />
      </Notice>
      <MessageTextField control={control} />
      <AttachmentsField control={control} />
      <AppText variant="caption" color="textSecondary">
        {t('conversations.privacy')}
      </AppText>
    </>
  );
}
