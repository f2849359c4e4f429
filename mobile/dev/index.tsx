import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

registerRootComponent(function Preview() {
  return <App services={services} />;
});
