import { startWebApp } from '@nightpin/web/src/startWebApp';
import { createRoot } from 'react-dom/client';
import landUrl from 'world-atlas/land-10m.json?url';
import { createLandTest } from '../../world/geography/landTest';
import { createFakeBackend } from '../fakeBackend';
import { createSampleFakeWorld } from '../sampleFakeWorld';
import { ControlPanel } from './ControlPanel';

const land = await (await fetch(landUrl)).json();
const backend = createFakeBackend(createSampleFakeWorld({ isOnLand: createLandTest(land) }));

startWebApp(backend.createApi());

const panelContainer = document.body.appendChild(document.createElement('aside'));
createRoot(panelContainer).render(<ControlPanel backend={backend} />);
