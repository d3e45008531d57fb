import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileHeart from 'lucide-react-native/icons/file-heart';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../offline/connection-provider';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Icon, type IconComponent } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Touchable } from '../../ui/touchable';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { useRecordExport, type ExportFormat } from './record-export-queries';

const FORMAT_OPTIONS: { format: ExportFormat; icon: IconComponent }[] = [
  { format: 'archive', icon: FolderArchive },
  { format: 'fhir', icon: FileHeart },
  { format: 'csv', icon: Sheet },
];

function ExportActions({ format }: { format: ExportFormat }): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { start: startExport, cancelDownload, isPending, error } = useRecordExport();

  return (
    <>
      {error ? <Notice tone="danger" message={t('recordExport.failed')} /> : null}
      <Button
        icon={Share}
        label={t(isPending ? 'recordExport.preparing' : 'recordExport.start')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => startExport(format)}
      />
      {isPending && <Button variant="text" label={t('common.cancel')} onPress={cancelDownload} />}
    </>
  );
}

export function RecordExportScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useSelectedProfile();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('archive');

  return (
    <Screen
      title={t('recordExport.title')}
      hasPatientData
      footer={<ExportActions format={selectedFormat} />}
    >
      <AppText>{t('recordExport.introduction', { name: profile.name })}</AppText>
      <ListGroup>
        {FORMAT_OPTIONS.map(({ format, icon }) => (
          <Touchable
            key={format}
            role="radio"
            aria-checked={format === selectedFormat}
            onPress={() => setSelectedFormat(format)}
          >
            <ListRow
              icon={icon}
              title={t(`recordExport.formats.${format}.title`)}
              subtitle={t(`recordExport.formats.${format}.description`)}
              trailing={
                format === selectedFormat ? (
                  <Icon icon={CircleCheck} />
                ) : (
                  <Icon icon={Circle} color="outline" />
                )
              }
            />
          </Touchable>
        ))}
      </ListGroup>
      <ConnectRecordsPrompt />
      <Notice tone="neutral" message={t('recordExport.privacy')} />
    </Screen>
  );
}
