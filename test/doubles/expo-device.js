import { hardware } from '#test/app/support/hardware';

export const deviceName = hardware.platform === 'ios' ? 'iPhone' : hardware.name;
export const modelName = hardware.name;
