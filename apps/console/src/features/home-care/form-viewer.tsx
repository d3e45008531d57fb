import { ActionIcon, Box } from '@mantine/core';
import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { Download, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { BASE_URL } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { quoteMessages } from '../../i18n/messages/quote.ts';
import { Notice } from '../../ui/notice.tsx';
import { Panel } from '../../ui/panel.tsx';

const ZOOM_STEP = 0.5;
const MAX_ZOOM = 5;

function buildToolProps(label: string): object {
  return { variant: 'default', size: 32, title: label, 'aria-label': label };
}

export function FormViewer({ requestId }: { requestId: string }): ReactNode {
  const messages = useMessages(quoteMessages).form;
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const url = BASE_URL + buildRoutePath(routes.downloadHomeCareForm, { params: { requestId } });

  const tools = (
    <>
      <ActionIcon
        {...buildToolProps(messages.zoomOut)}
        onClick={() => setZoom(Math.max(zoom - ZOOM_STEP, 1))}
      >
        <ZoomOut size={16} />
      </ActionIcon>
      <ActionIcon
        {...buildToolProps(messages.zoomIn)}
        onClick={() => setZoom(Math.min(zoom + ZOOM_STEP, MAX_ZOOM))}
      >
        <ZoomIn size={16} />
      </ActionIcon>
      <ActionIcon
        {...buildToolProps(messages.rotate)}
        onClick={() => setRotationDegrees(rotationDegrees + 90)}
      >
        <RotateCw size={16} />
      </ActionIcon>
      <ActionIcon {...buildToolProps(messages.download)} component="a" href={url} download>
        <Download size={16} />
      </ActionIcon>
    </>
  );

  return (
    <div className="sticky-column">
      <Panel title={messages.title} actions={tools}>
        {hasFailed ? (
          <Box p="sm">
            <Notice tone="warning" onRetry={() => setHasFailed(false)}>
              {messages.unreadable}
            </Notice>
          </Box>
        ) : (
          <Box className="image-viewer" tabIndex={0} style={{ '--zoom': zoom }}>
            <img
              src={url}
              alt={messages.image}
              style={{ rotate: `${rotationDegrees}deg` }}
              onError={() => setHasFailed(true)}
            />
          </Box>
        )}
      </Panel>
    </div>
  );
}
