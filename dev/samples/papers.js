// Written for these samples. None of it is ritual, or taken from any real lodge.
export const HISTORY = {
  title: 'A Short History of the Lodge',
  pages: [
    [
      '# The founders',
      'Eleven men signed the petition, among them a chemist, two schoolmasters and the stationmaster. They had grown tired of missing the last train home from their mother lodge.',
      'For nine years they met above an inn, and kept the furniture in the landlord’s hayloft.',
    ],
    [
      '# A hall of our own',
      'The present hall was a seed merchant’s store. The members bought it with loans from one another, and laid the floor themselves over two summers. One tile near the door is upside down, and has been left so.',
    ],
    [
      '# The lodge today',
      'We meet five times a year. Our youngest member is twenty-six and our oldest ninety-four, and they usually share a car.',
    ],
  ],
};

/** Oldest first, so that the summons heads the list. */
export const FILES = {
  bylaws: {
    title: 'By-laws of the Lodge',
    category: 'bylaws',
    pages: [
      [
        '# 1. Meetings',
        'The lodge shall hold five regular meetings in each year, one of which shall be for the installation of the Master.',
        '# 2. Elections',
        'The Master and the Treasurer shall be chosen by ballot at the meeting before the installation.',
        '# 3. Subscriptions',
        'The subscription falls due at the installation. It may be changed only after notice on the summons.',
      ],
      [
        '# 4. Accounts',
        'Two members who hold no office shall examine the accounts each year and report to the lodge.',
        '# 5. Dining',
        'A member who books a dinner, and does not cancel it before the closing date, shall pay for it.',
      ],
    ],
  },
  committee: {
    title: 'Report of the Lodge Committee',
    category: 'other',
    minDegree: 3,
    pages: [
      [
        'The committee met at the Secretary’s house. It recommends that the subscription stay as it is, and that three estimates be sought for the hall roof.',
      ],
    ],
  },
  minutes: {
    title: 'Minutes of the last regular meeting',
    category: 'minutes',
    pages: [
      [
        'Present: the Master, seventeen members and four visitors. Three apologies were read.',
        '1. The minutes of the previous meeting were confirmed and signed.',
        '2. The Treasurer reported that all but two subscriptions had been paid.',
        '3. The lodge voted £400 to the community minibus.',
        '4. The Almoner brought greetings from our oldest member, who is home from hospital.',
        'The collection raised £86.50, and the lodge was closed at ten to eight.',
      ],
    ],
  },
  circular: {
    title: 'This year’s charity appeal',
    category: 'circular',
    pages: [
      [
        'Brethren,',
        'The Master has chosen the young carers’ club for his appeal. It gives forty children one evening a week on which somebody else does the looking after.',
        'We hope to pay for their week at the seaside, which will cost £2,500. Give only what you can spare. The club also needs two drivers on Thursdays.',
      ],
    ],
  },
  summons: {
    title: 'Summons to the next regular meeting',
    category: 'circular',
    pages: [
      [
        'Dear Brother,',
        'The Master asks for your company at our next regular meeting. Please be seated a quarter of an hour before it begins.',
        '# Business',
        '1. To open the lodge and confirm the minutes.',
        '2. To carry out the ceremony of the evening.',
        '3. To hear the Almoner and the Charity Steward.',
        '4. To take a collection, and to close the lodge.',
        '# Dining',
        'Please reply by the closing date, with the names of any guests.',
      ],
    ],
  },
};

export const NOTICES = {
  rehearsal: {
    title: 'Officers’ rehearsal',
    body: 'We shall walk through the next meeting on the Monday before it, at seven. Please tell the Director of Ceremonies if you need a stand-in.',
    minDegree: 3,
  },
  thanks: {
    title: 'Thank you from the food bank',
    body: 'Your collection filled eleven crates. The manager has written to say that it kept the shelves stocked for a fortnight.',
  },
  parking: {
    title: 'The hall car park is closed',
    body: 'It is being resurfaced until the end of the month. The council car park behind the library is free after six.\n\nIf the walk is too far, ring the Secretary and we shall bring you to the door.',
  },
};
