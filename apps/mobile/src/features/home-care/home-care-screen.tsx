import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Section } from '../../ui/section';
import { useRequests } from './home-care-queries';
import { RequestCard } from './request-card';
import { RequestTypeRow } from './request-type-row';

export function HomeCareScreen(): ReactNode {
  const { t } = useTranslation();
  const requestsQuery = useRequests();

  return (
    <ListScreen
      title={t('shell.tabs.homeCare')}
      hasPatientData
      header={
        <>
          <Section title={t('homeCare.startRequest')}>
            <ListGroup>
              <RequestTypeRow type="labPackage" />
              <RequestTypeRow type="customPackage" />
              <RequestTypeRow type="formUpload" />
              <ListRow
                icon={HandHeart}
                title={t('homeCare.services')}
                subtitle={t('homeCare.servicesDescription')}
                onPress={() => openScreen('/home-care/services')}
              />
            </ListGroup>
          </Section>
          <AppText variant="subheading">{t('homeCare.requests')}</AppText>
        </>
      }
      query={requestsQuery}
      renderItem={(request) => <RequestCard request={request} />}
      emptyState={{
        icon: ClipboardList,
        title: t('homeCare.noRequests'),
        message: t('homeCare.noRequestsHint'),
      }}
    />
  );
}
