import { type Api, App } from '@nightpin/shared';
import { FONT_FAMILIES } from '@nightpin/shared/constants/typography.constants';
import { createRoot } from 'react-dom/client';
import { webPlatform } from './platform';
import { trackInputType } from './platform/inputType';
import './styles/fonts.css';
import './styles/page.css';

/** A browser would request each weight at its first use, and then lay that text out again. */
function preloadFonts(): void {
  const families = Object.values(FONT_FAMILIES);
  void Promise.allSettled(families.map(family => document.fonts.load(`1em ${family}`)));
}

export function startWebApp(api: Api): void {
  const container = document.getElementById('root');
  if (container === null) throw new Error('The page has no element with the id "root"');
  preloadFonts();
  trackInputType();
  createRoot(container).render(
    <App api={api} platform={webPlatform} publicUrl={window.location.origin} />,
  );
}
