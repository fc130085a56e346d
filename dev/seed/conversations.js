// The demo threads. A message is [hours ago, sender's role, text, file name in photos/?].

/** Threads of the member login, by gym name. */
export const MEMBER_CONVERSATIONS = {
  'Foundry Strength': [
    [74, 'member', 'Hi! Is there a quiet time to use the platforms on weekdays?'],
    [73.6, 'owner', 'Between 10 and 3 you can usually take your pick. It fills up after 5.'],
    [73.5, 'member', "Perfect, I'll try lunchtimes."],
    [26, 'owner', 'The new competition plates you asked about are in.', 'barbell.jpg'],
    [3.1, 'member', 'They look great!'],
    [3.08, 'member', 'Can I bring a friend on Saturday?'],
    [2.7, 'owner', 'Of course. Their first visit is on us, just stop by the desk.'],
  ],
  'Juniper Yoga House': [
    [30, 'member', 'Do you have mats to borrow, or should I bring my own?'],
    [22, 'owner', 'We have mats, blocks and bolsters. Come ten minutes early and we will show you around.'],
  ],
  'Limestone Bouldering': [
    [220, 'member', 'Is shoe rental included in the day pass?'],
    [218, 'owner', 'It is on your first visit.'],
    [217, 'member', 'Thanks, see you soon!'],
  ],
};

/** Other threads of the owner login's gym: with a new person `name`, or with a customer of `standing`. */
export const INBOX_CONVERSATIONS = [
  {
    name: 'Marcus Bell',
    messages: [
      [0.42, 'member', "Hi! I'd like to know more about the Annual plan."],
      [0.4, 'member', 'Can I pause it when I travel for work?'],
    ],
  },
  {
    standing: 'expiring',
    messages: [[1.5, 'member', 'My membership is nearly up. Can I renew in cash tonight?']],
  },
  {
    standing: 'active',
    messages: [
      [21, 'member', 'I think I left a blue lifting belt by the racks.'],
      [20.5, 'owner', "Found it. It's behind the front desk."],
    ],
  },
  {
    standing: 'frozen',
    messages: [
      [52, 'member', 'The physio says two more weeks for my shoulder.'],
      [50, 'owner', "No rush. Your membership is frozen, so you won't lose any days."],
    ],
  },
  {
    name: 'Yuki Tanaka',
    messages: [
      [100, 'member', 'Is there parking nearby?'],
      [99, 'owner', 'Yes, the lot behind the building is free for two hours.'],
    ],
  },
];
