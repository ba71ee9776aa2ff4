import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/src/App';
import { STACK_ROUTES, TAB_ROUTES } from '../../mobile/src/navigation/routes';
import { browserDevice } from './device/browserDevice';

const PRELOAD_DELAY_MS = 1000;

// A phone has every screen in its bundle. Fetching them all lets the preview go offline too.
async function preloadScreens() {
  const routes = Object.values({ ...TAB_ROUTES, ...STACK_ROUTES });
  await Promise.allSettled(routes.map(route => route.load()));
  document.documentElement.dataset.screensLoaded = 'true';
}

async function renderPanel() {
  const { Panel } = await import('./Panel');
  createRoot(document.getElementById('panel')!).render(<Panel />);
}

createRoot(document.getElementById('phone')!).render(<App device={browserDevice} />);
setTimeout(preloadScreens, PRELOAD_DELAY_MS);

const wideWindow = matchMedia('(min-width: 800px)');
if (wideWindow.matches) void renderPanel();
else wideWindow.addEventListener('change', renderPanel, { once: true });
