import { registerRootComponent } from 'expo';
import { App } from '../../App.js';
import { createDeviceServices } from '../../services/createDeviceServices.js';
import { createFakeBilling } from '../fakes/billing.js';

const services = { ...createDeviceServices(), billing: createFakeBilling() };

registerRootComponent(() => <App services={services} />);
