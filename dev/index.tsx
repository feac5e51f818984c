import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { applyUrlScenario } from './standIns/applyUrlScenario';
import { patchBrowserBehavior } from './standIns/patchBrowserBehavior';
import { previewServices } from './standIns/previewServices';

patchBrowserBehavior();
const services = applyUrlScenario(previewServices);

registerRootComponent(() => <App services={services} />);
