import { App } from '@farol/app/src/App';
import { mountRoot } from './mountRoot';
import { applyPhoneSettings, loadPhoneSettings } from './phoneSettings';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();
applyPhoneSettings(services, loadPhoneSettings());
window.previewServices = services;
mountRoot(<App services={services} />);
