import { hardware } from '#test/app/support/hardware';

const items = hardware.state('@react-native-async-storage/async-storage', () => new Map());

export default {
  getItem: async (key) => items.get(key) ?? null,

  async setItem(key, value) {
    hardware.write();
    items.set(key, value);
  },
};
