import { Anchor, Group, Stack, Title } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import { QueryView } from './query-view.tsx';
import type { RecordLinkState } from './record-link.tsx';

interface PageHeadingProps {
  title: string;
  /** Follows the title, as a status badge does. */
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function PageHeading({ title, subtitle, actions }: PageHeadingProps): ReactNode {
  return (
    <Group justify="space-between" mih={36}>
      <Group gap="sm">
        <Title className="user-text">{title}</Title>
        {subtitle}
      </Group>
      <Group gap="xs">{actions}</Group>
    </Group>
  );
}

export function Page({
  children,
  ...heading
}: PageHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <title>{heading.title}</title>
      <PageHeading {...heading} />
      {children}
    </Stack>
  );
}

interface RecordPageProps<Data> {
  /** The browser's history keeps it, so it names the kind of record and never the patient. */
  tabTitle: string;
  /** Where Back leads when the page was opened by its address. */
  listPath: string;
  query: UseQueryResult<Data>;
  /** Starts with a `PageHeading`. */
  children: (data: Data) => ReactNode;
}

export function RecordPage<Data>({
  tabTitle,
  listPath,
  query,
  children,
}: RecordPageProps<Data>): ReactNode {
  const messages = useMessages(commonMessages);
  const navigate = useNavigate();
  const location = useLocation();
  const state = location.state as RecordLinkState | null;

  return (
    // The key keeps text that was typed for one record from appearing in the next.
    <Stack key={location.pathname} gap={4}>
      <title>{tabTitle}</title>
      <Anchor
        component="button"
        w="fit-content"
        fw={600}
        onClick={() => void (state?.hasPreviousPage ? navigate(-1) : navigate(listPath))}
      >
        <Group component="span" gap={4}>
          <ArrowLeft size={16} />
          {messages.back}
        </Group>
      </Anchor>
      <QueryView query={query}>{(data) => <Stack gap="sm">{children(data)}</Stack>}</QueryView>
    </Stack>
  );
}
