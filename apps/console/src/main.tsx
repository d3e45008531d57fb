import { createRoot } from 'react-dom/client';
import { ConsoleRoot } from './console-root.tsx';
import { synchronizeTabs } from './session/session-query.ts';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id=root');

synchronizeTabs();
createRoot(rootElement).render(<ConsoleRoot />);
