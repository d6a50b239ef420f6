const ADDRESS = '14 rue des Capucins, 69001 Lyon';

/**
 * Each step is `[hours after creation, person, action, input]`. A ticket is created `workingDaysAgo` at 09:10,
 * or, where its state depends on the time of day, `hoursAgo`. `visitDayOffset` counts working days from today.
 */
export const SAMPLE_TICKETS = {
  wifi: {
    workingDaysAgo: 18,
    requester: 'camille',
    input: {
      device: 'Showroom Wi-Fi',
      problem: 'The signal drops at the back of the showroom, next to the card terminal.',
      mode: 'onsite',
      address: ADDRESS,
    },
    steps: [
      [0.7, 'karim', 'quote', { quoteCents: 24_000, comment: 'One more access point, cabling included.' }],
      [1.5, 'camille', 'pay', { quoteCents: 24_000 }],
      [5, 'karim', 'start'],
      [
        7,
        'karim',
        'finish',
        { comment: 'Access point fitted above the counter. Signal tested in every corner.' },
      ],
      [8, 'camille', 'confirm'],
      [8.1, 'camille', 'rate', { rating: 5, comment: 'Fixed the same day.' }],
    ],
  },
  mailbox: {
    workingDaysAgo: 13,
    requester: 'amina',
    input: {
      device: 'Sales mailbox',
      problem: 'Our offers land in customers’ spam folders.',
      mode: 'remote',
    },
    steps: [
      [1.2, 'mei', 'quote', { quoteCents: 18_000 }],
      [2, 'amina', 'pay', { quoteCents: 18_000 }],
      [3, 'mei', 'start'],
      [5, 'mei', 'finish', { comment: 'Added the SPF and DKIM records.' }],
      [6, 'amina', 'dispute', { reason: 'Offers arrive now, but the newsletter still goes to spam.' }],
      [
        7,
        'sophie',
        'offerSplit',
        { refundCents: 6000, comment: 'We have no access to the newsletter tool.' },
      ],
      [8, 'amina', 'acceptSplit', { refundCents: 6000 }],
      [8.2, 'amina', 'rate', { rating: 4 }],
    ],
  },
  tablet: {
    workingDaysAgo: 8,
    requester: 'lucas',
    input: {
      device: 'Drawing tablet',
      problem: 'The pen lost its pressure levels after the update.',
      mode: 'remote',
    },
    steps: [
      [0.4, 'mei', 'quote', { quoteCents: 4500 }],
      [0.6, 'lucas', 'pay', { quoteCents: 4500 }],
      [1, 'mei', 'start'],
      [1.5, 'mei', 'finish', { comment: 'Reinstalled the driver.' }],
      [2, 'lucas', 'confirm'],
    ],
  },
  scanner: {
    workingDaysAgo: 4,
    requester: 'yating',
    input: {
      device: '財務室掃描器',
      problem: '掃描的發票中間有一條黑線。',
      mode: 'onsite',
      address: ADDRESS,
    },
    steps: [
      [2, 'karim', 'quote', { quoteCents: 8000 }],
      [2.5, 'yating', 'pay', { quoteCents: 8000 }],
      [5, 'karim', 'start'],
      [6, 'karim', 'finish', { comment: 'Cleaned the glass and the rollers.' }],
      [8, 'yating', 'dispute', { reason: 'The black line came back after twenty pages.' }],
    ],
  },
  plotter: {
    hoursAgo: 50,
    requester: 'lucas',
    input: {
      device: 'Studio plotter',
      problem: 'Large prints stop halfway with error 0x41.',
      mode: 'onsite',
      address: ADDRESS,
    },
    steps: [
      [1, 'sophie', 'assign', { agent: 'karim' }],
      [1.5, 'karim', 'quote', { quoteCents: 12_000, comment: 'Travel, labour and a new belt.' }],
      [2, 'lucas', 'pay', { quoteCents: 12_000 }],
      [25, 'karim', 'start'],
      [25.5, 'karim', 'addNote', { comment: 'The carriage belt is frayed. Replacing it now.' }],
      [27, 'karim', 'finish', { comment: 'New belt fitted. Three A0 test prints came out clean.' }],
    ],
  },
  display: {
    hoursAgo: 28,
    requester: 'helene',
    input: {
      device: 'Meeting room display',
      problem: 'No picture over HDMI from any laptop.',
      mode: 'onsite',
      address: ADDRESS,
    },
    steps: [
      [1, 'karim', 'quote', { quoteCents: 9000 }],
      [3, 'camille', 'pay', { quoteCents: 9000 }],
      [4, 'karim', 'setVisit', { visitDayOffset: 1 }],
    ],
  },
  vpn: {
    hoursAgo: 24,
    requester: 'wei',
    input: { device: '采购部笔记本电脑', problem: '出差时连不上公司 VPN，提示证书已过期。', mode: 'remote' },
    steps: [
      [0.3, 'mei', 'quote', { quoteCents: 3500 }],
      [0.5, 'wei', 'pay', { quoteCents: 3500 }],
      [23.5, 'mei', 'start'],
    ],
  },
  workstation: {
    hoursAgo: 3,
    requester: 'lucas',
    input: {
      device: 'Render workstation',
      problem: 'It restarts by itself during long renders.',
      mode: 'remote',
    },
    steps: [
      [
        2,
        'mei',
        'quote',
        { quoteCents: 6500, comment: 'A stress test, driver updates and a temperature check.' },
      ],
    ],
  },
  phone: {
    hoursAgo: 0.6,
    requester: 'oliver',
    input: {
      device: 'Work phone',
      problem: 'Site photos no longer sync to the shared drive.',
      mode: 'remote',
    },
    steps: [],
  },
};
