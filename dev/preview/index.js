import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../App.js';
import { createPreviewServices } from './createPreviewServices.js';

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => <App services={services} />);
