import { documentCategorySchema, type DocumentCategory } from '@portal/contract/documents';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { FilterChips, type ChoiceOption } from '../../ui/choices';
import { ListScreen } from '../../ui/list-screen';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { DocumentCard } from './document-card';
import { useDocuments } from './document-queries';
import { QueuedUploads } from './queued-uploads';

type CategoryFilter = DocumentCategory | 'all';

export function DocumentListScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const category = filter === 'all' ? undefined : filter;

  const unfilteredQuery = useDocuments(undefined);
  const filteredQuery = useDocuments(category);
  const loadedDocuments = unfilteredQuery.data ?? [];

  // The unfiltered list makes a category readable offline before it has ever been fetched.
  const loadedMatches = loadedDocuments.filter((document) => document.category === category);
  const documents = filteredQuery.data ?? (loadedMatches.length > 0 ? loadedMatches : undefined);

  const filterOptions: ChoiceOption<CategoryFilter>[] = [
    { value: 'all', label: t('documents.allCategories') },
    ...documentCategorySchema.options.map((value) => ({
      value,
      label: t(`documents.categories.${value}`),
    })),
  ];

  function openUploadForm(): void {
    openScreen({ pathname: '/documents/upload', params: category ? { category } : {} });
    // The new document must be visible afterwards, whichever category it gets.
    setFilter('all');
  }

  return (
    <ListScreen
      title={t('documents.title')}
      hasPatientData
      header={
        <>
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
          <QueuedUploads listedDocuments={loadedDocuments} />
          <ConnectRecordsPrompt />
        </>
      }
      query={{ ...filteredQuery, data: documents }}
      renderItem={(document) => <DocumentCard document={document} />}
      emptyState={{
        icon: FolderOpen,
        title: t(category ? 'documents.emptyCategoryTitle' : 'documents.emptyTitle'),
        message: t('documents.emptyMessage'),
      }}
      footer={<Button icon={Upload} label={t('documents.upload.title')} onPress={openUploadForm} />}
    />
  );
}
