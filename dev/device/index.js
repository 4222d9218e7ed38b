import { registerRootComponent } from 'expo';
import { App } from '../../App.js';
import { createDeviceServices } from '../../services/createDeviceServices.js';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
