import { createRoot } from 'react-dom/client';
import { parseCallLink } from './call-link.ts';
import { CallPage } from './call-page.tsx';
import { language } from './messages.ts';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id=root');

document.documentElement.lang = language;

// Two call links differ only in the fragment, so opening another one in this tab loads nothing.
window.addEventListener('hashchange', () => location.reload());

createRoot(rootElement).render(<CallPage link={parseCallLink(new URL(location.href))} />);
