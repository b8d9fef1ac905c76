import { type Api, App } from '@nightpin/shared';
import { createRoot } from 'react-dom/client';
import { webPlatform } from './platform';
import { trackInputType } from './platform/inputType';
import './styles/fonts.css';
import './styles/page.css';

export function startWebApp(api: Api): void {
  const container = document.getElementById('root');
  if (container === null) throw new Error('The page has no element with the id "root"');
  trackInputType();
  createRoot(container).render(
    <App api={api} platform={webPlatform} publicUrl={window.location.origin} />,
  );
}
