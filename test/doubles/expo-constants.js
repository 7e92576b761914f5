import { hardware } from '#test/app/support/hardware';

export default {
  expoConfig: {
    name: 'Cabletow',
    scheme: 'cabletow',
    version: '0.1.0',
    extra: { lookupUrl: hardware.lookupUrl },
  },
};
