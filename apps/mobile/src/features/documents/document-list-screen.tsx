import { documentCategorySchema, type DocumentCategory } from '@portal/contract/documents';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { Button } from '../../ui/button';
import { FilterChips, type ChoiceOption } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { ListScreen } from '../../ui/list-screen';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { DocumentRow } from './document-row';
import { QueuedUploads } from './queued-uploads';
import { useFilteredDocuments } from './use-filtered-documents';

type CategoryFilter = DocumentCategory | 'all';

export function DocumentListScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const category = filter === 'all' ? undefined : filter;

  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim());
  const documentsQuery = useFilteredDocuments(category, search);

  const filterOptions: ChoiceOption<CategoryFilter>[] = [
    { value: 'all', label: t('documents.allCategories') },
    ...documentCategorySchema.options.map((value) => ({
      value,
      label: t(`documents.categories.${value}`),
    })),
  ];

  function openUploadForm(): void {
    openScreen({ pathname: '/documents/upload', params: category ? { category } : {} });
    // The new document must be visible afterwards, whichever details it gets.
    setFilter('all');
    setSearchInput('');
  }

  return (
    <ListScreen
      title={t('documents.title')}
      hasPatientData
      header={
        <>
          <SearchField
            label={t('documents.search')}
            value={searchInput}
            onChange={setSearchInput}
          />
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
          <QueuedUploads />
          <ConnectRecordsPrompt />
        </>
      }
      query={documentsQuery}
      isGrouped
      getSectionTitle={({ date }) => formatDate(date, 'monthAndYear')}
      renderItem={(document) => <DocumentRow document={document} />}
      emptyState={
        search
          ? {
              icon: Search,
              title: t('documents.noMatchTitle'),
              message: t('documents.noMatchMessage'),
            }
          : {
              icon: FolderOpen,
              title: t(category ? 'documents.emptyCategoryTitle' : 'documents.emptyTitle'),
              message: t('documents.emptyMessage'),
            }
      }
      footer={<Button icon={Camera} label={t('documents.upload.title')} onPress={openUploadForm} />}
    />
  );
}
