import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';

const SERVICES = [
  { name: 'appointments', icon: CalendarDays },
  { name: 'results', icon: FlaskConical },
  { name: 'homeCare', icon: HandHeart },
] as const;

/** Tells a new user what an account is for. */
export function ServiceOverview({ onRegister }: { onRegister: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText variant="subheading">{t('signIn.overviewTitle')}</AppText>
      {SERVICES.map(({ name, icon }) => (
        <Row key={name}>
          <IconTile icon={icon} size={32} />
          <AppText variant="caption">{t(`signIn.services.${name}`)}</AppText>
        </Row>
      ))}
      <Button variant="secondary" label={t('signIn.createAccount')} onPress={onRegister} />
    </Card>
  );
}
