import type { ClinicalItem } from '@portal/contract/clinical-lists';
import type { EmergencyCard } from '@portal/contract/emergency-card';
import Droplet from 'lucide-react-native/icons/droplet';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDosageFormat } from '../../i18n/use-dosage-format';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { convertToPhoneTime } from '../../time/phone-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialer } from '../../ui/contact-buttons';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { TONE_COLORS, type Tint } from '../../ui/theme';
import { ItemBadges } from '../clinical-lists/item-badges';
import { formatBloodGroup } from './format-blood-group';

interface CardSectionProps {
  icon: IconComponent;
  tone: Tint;
  title: string;
  children: ReactNode;
}

function CardSection({ icon, tone, title, children }: CardSectionProps): ReactNode {
  const color = TONE_COLORS[tone].foreground;

  return (
    <Card>
      <Row gap="sm">
        <Icon icon={icon} color={color} />
        <AppText variant="subheading" color={color}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

interface CardEntryProps extends Partial<Pick<ClinicalItem, 'source'>> {
  title: string;
  children?: ReactNode;
}

function CardEntry({ title, source, children }: CardEntryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Column accessible>
      <AppText variant="largeStrong">{title}</AppText>
      {children}
      {source === 'user' && (
        <AppText variant="caption" color="textSecondary">
          {t('emergencyCard.userSource')}
        </AppText>
      )}
    </Column>
  );
}

function MissingEntry({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="large" color="textSecondary">
      {text}
    </AppText>
  );
}

function ItemEntries({ items }: { items: ClinicalItem[] }): ReactNode {
  const { t } = useTranslation();
  const formatDosage = useDosageFormat();
  if (items.length === 0) return <MissingEntry text={t('clinicalLists.noneRecorded')} />;

  return items.map((item) => {
    const detail = formatDosage(item) || item.reaction;

    return (
      <CardEntry key={item.id} title={item.name} source={item.source}>
        <ItemBadges item={item} />
        {detail ? <AppText variant="large">{detail}</AppText> : null}
        {item.note ? <AppText variant="caption">{item.note}</AppText> : null}
      </CardEntry>
    );
  });
}

function ContactEntry({ contact }: Pick<EmergencyCard, 'contact'>): ReactNode {
  const { t } = useTranslation();
  const dialPhone = useDialer();
  if (!contact) return <MissingEntry text={t('emergencyCard.notRecorded')} />;

  return (
    <>
      <CardEntry title={contact.name}>
        <AppText variant="large">{contact.formattedPhone}</AppText>
      </CardEntry>
      <Button
        icon={Phone}
        label={t('common.call')}
        accessibilityLabel={`${t('common.call')}: ${contact.name}`}
        onPress={() => dialPhone(contact.phone)}
      />
    </>
  );
}

export function CardContent({ card }: { card: EmergencyCard }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatDate, formatDateTime } = useFormatters();
  const { allergyStatement: statement, bloodGroup } = card;
  const dateTime = formatDateTime(convertToPhoneTime(new Date(card.retrievedAt), clock));

  return (
    <Column gap="md">
      <Column>
        <AppText variant="title">{card.name}</AppText>
        <AppText variant="large">
          {t('emergencyCard.birthDate', { date: formatDate(card.birthDate) })}
        </AppText>
        <AppText color="textSecondary">{t('emergencyCard.dataDate', { dateTime })}</AppText>
      </Column>

      <CardSection {...RECORD_APPEARANCE.allergy} title={t('clinicalLists.titles.allergy')}>
        {statement ? (
          <CardEntry
            title={t(`clinicalLists.statements.${statement.type}`)}
            source={statement.source}
          />
        ) : (
          <ItemEntries items={card.allergies} />
        )}
      </CardSection>
      <CardSection {...RECORD_APPEARANCE.medication} title={t('emergencyCard.medications')}>
        <ItemEntries items={card.medications} />
      </CardSection>
      <CardSection {...RECORD_APPEARANCE.condition} title={t('clinicalLists.titles.condition')}>
        <ItemEntries items={card.conditions} />
      </CardSection>
      <CardSection icon={Droplet} tone="danger" title={t('emergencyCard.bloodGroup')}>
        {bloodGroup ? (
          <CardEntry title={formatBloodGroup(bloodGroup, t)} source="user" />
        ) : (
          <MissingEntry text={t('emergencyCard.notRecorded')} />
        )}
      </CardSection>
      <CardSection icon={Phone} tone="success" title={t('emergencyCard.contact')}>
        <ContactEntry contact={card.contact} />
      </CardSection>

      <AppText variant="caption" color="textSecondary">
        {t('emergencyCard.incomplete')}
      </AppText>
    </Column>
  );
}
