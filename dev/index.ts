import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '@/device/createDeviceServices';
import { FakeBilling } from '@/test/FakeBilling';
import { DevApp } from './DevApp';
import { FakeSyncKeychain } from './fakes/FakeSyncKeychain';
import { FakeSyncStore } from './FakeSyncStore';
import { seedSampleHousehold } from './samples/sampleHousehold';

const services = {
  ...createDeviceServices(),
  billing: new FakeBilling(),
  syncKeychain: new FakeSyncKeychain(),
  syncStore: new FakeSyncStore(),
};

async function prepareServices() {
  if (!services.databaseDriver.exists()) await seedSampleHousehold(services);
  return services;
}

registerRootComponent(() => createElement(DevApp, { prepareServices }));
