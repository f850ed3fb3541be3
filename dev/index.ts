import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '@/device/createDeviceServices';
import { DevApp } from './DevApp';
import { seedSampleHousehold } from './samples/sampleHousehold';

const services = createDeviceServices();

async function prepareServices() {
  if (!services.databaseDriver.exists()) await seedSampleHousehold(services);
  return services;
}

registerRootComponent(() => createElement(DevApp, { prepareServices }));
