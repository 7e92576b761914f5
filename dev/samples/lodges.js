// Every lodge, person and place here is made up. The telephone numbers are from the range that
// Ofcom keeps for drama.
import { HARBOUR_LIGHT_EVENTS } from './harbour-light-events.js';
import { THREE_OAKS_EVENTS } from './three-oaks-events.js';

export const SAMPLE_LODGES = [
  {
    number: 'LIGHT7',
    details: {
      name: 'Harbour Light Lodge',
      timeZone: 'Europe/London',
      primaryColor: '#0F4C60',
      accentColor: '#E6B84F',
      secretaryName: 'Geoffrey Marsh',
      secretaryEmail: 'secretary@harbour.example',
      secretaryPhone: '+44 20 7946 0127',
    },
    crest: 'harbour-light.svg',
    events: HARBOUR_LIGHT_EVENTS,
    rollByDegree: {
      3: [
        'Alan Whitcombe',
        'Bernard Okafor',
        'Colin Trelawney',
        'Dafydd ap Rhys',
        'Edward Lisle',
        'Francis O’Donnell',
        'Gordon MacAllister',
        'Harjit Singh Gill',
        'Ian Fairweather',
        'José Álvarez',
        'Kenneth Broadbent',
        'Leonard Ashby-Cooke',
        'Michael Chen',
        'Norman Pryce',
        'Peter Kowalczyk',
        'Raymond Tull',
      ],
      2: ['Samuel Adeyemi', 'William Garrod'],
      1: ['Oliver Nance'],
    },
  },
  {
    number: 'OAKS3',
    details: {
      name: 'Three Oaks Lodge',
      timeZone: 'Europe/London',
      primaryColor: '#7A1F2B',
      accentColor: '#DCC07A',
      secretaryName: 'Martin Ellery',
      secretaryEmail: 'secretary@oaks.example',
      secretaryPhone: '+44 117 496 0286',
    },
    crest: 'three-oaks.svg',
    events: THREE_OAKS_EVENTS,
    rollByDegree: {
      3: [
        'Anthony Verity',
        'Brian Holloway',
        'Clive Rennick',
        'Derek Somerville',
        'Hugh Latimer-Brown',
        'Nikhil Rao',
        'Philip Stroud',
        'René Duval',
        'Stuart Kinnear',
      ],
      2: ['Daniel Frost'],
      1: ['Joseph Mensah'],
    },
  },
];
