import { hardware } from '#test/app/support/hardware';

const settings = hardware.state('expo-localization', () => ({ uses24hourClock: true }));

export const useCalendars = () => [
  {
    calendar: 'gregory',
    firstWeekday: 2,
    timeZone: hardware.timeZone,
    uses24hourClock: settings.uses24hourClock,
  },
];
