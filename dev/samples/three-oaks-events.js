const HALL = 'The Old Corn Exchange, Market Place, Aldermere';

const meeting = (inDays, title, description) => ({
  type: 'meeting',
  title,
  description,
  location: HALL,
  dress: 'Morning dress or dark suit',
  diningCost: '£28',
  guestAllowance: 1,
  when: { inDays, from: '18:00', to: '21:30', closesDaysBefore: 4 },
});

export const THREE_OAKS_EVENTS = {
  past: meeting(-29, 'Regular meeting and Initiation', 'To initiate Mr Joseph Mensah.'),
  walk: {
    type: 'social',
    title: 'Woodland walk and pub lunch',
    description: 'Three level miles, with a shorter way back. Dogs and grandchildren are welcome.',
    location: 'The Woodman, Chase Lane, Aldermere',
    dress: 'Stout shoes',
    diningCost: '£18',
    guestAllowance: 4,
    when: { inDays: 10, from: '10:30', to: '14:30', closesDaysBefore: 3 },
  },
  clash: meeting(
    34,
    'Founders’ night',
    'The roll of founders is read, and the first minute book shown.',
  ),
  raising: meeting(90, 'Regular meeting and Raising', 'To raise Bro. Daniel Frost.'),
  installation: {
    ...meeting(
      181,
      'Installation of Bro. Nikhil Rao',
      'To install the Master Elect and invest his officers.',
    ),
    type: 'installation',
    diningCost: '£42',
    guestAllowance: 3,
  },
  jubilee: meeting(
    272,
    'Fifty years in the Craft',
    'To present W. Bro. Derek Somerville with his certificate.',
  ),
};
