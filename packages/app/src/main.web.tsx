import '@fontsource-variable/geist/index.css';
import '@fontsource-variable/geist-mono/index.css';
import './web.css';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import { App } from './App';
import { hasUnsaved } from './ui/unsaved';

// zod would otherwise compile its parsers with eval, which the content security policy forbids.
z.config({ jitless: true });

window.addEventListener('beforeunload', (event) => {
  if (hasUnsaved()) event.preventDefault();
});

createRoot(document.getElementById('root')!).render(<App />);
