export const phoneIdentity = { platform: 'ios', deviceName: 'Preview phone' };
