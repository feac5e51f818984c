import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { applyUrlScenario } from './standIns/applyUrlScenario';
import { imitatePhone } from './standIns/imitatePhone';
import { previewServices } from './standIns/previewServices';

imitatePhone();
const services = applyUrlScenario(previewServices);

registerRootComponent(() => <App services={services} />);
