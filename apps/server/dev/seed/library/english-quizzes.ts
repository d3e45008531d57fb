import type { SampleQuiz } from './sample-content.ts';

export const ENGLISH_QUIZZES: SampleQuiz[] = [
  {
    articleCode: 'blood-pressure',
    title: 'Measuring blood pressure',
    questions: [
      {
        question: 'How long should you sit quietly before a reading?',
        options: ['There is no need to rest', '5 minutes', '1 hour', '2 hours'],
        correctOption: 2,
        explanation: 'Five minutes of rest lets your blood pressure settle.',
      },
      {
        question: 'Where should your arm be during a reading?',
        options: [
          'Hanging by your side',
          'Above your head',
          'Supported at heart level',
          'Folded across your chest',
        ],
        correctOption: 3,
        explanation: 'An arm that is too low or unsupported gives a higher reading.',
      },
      {
        question: 'What does high blood pressure usually feel like?',
        options: ['It causes no symptoms', 'A daily headache', 'A fever', 'An itchy rash'],
        correctOption: 1,
        explanation: 'Most people feel nothing, which is why measuring matters.',
      },
      {
        question: 'Your home readings average 145/90. What should you do?',
        options: ['Double your medicine', 'Stop measuring', 'Wait a year', 'Tell your doctor'],
        correctOption: 4,
        explanation: "A home average of 135/85 or higher needs a doctor's review.",
      },
    ],
  },
  {
    articleCode: 'activity',
    title: 'Staying active',
    questions: [
      {
        question: 'How much moderate activity should adults get each week, at least?',
        options: ['30 minutes', '60 minutes', '150 minutes', '600 minutes'],
        correctOption: 3,
        explanation: 'That is 30 minutes on five days, for example.',
      },
      {
        question: 'How can you tell that an activity is moderate?',
        options: [
          'Your breathing does not change',
          'You can talk, but not sing',
          'You cannot say a word',
          'Your chest hurts',
        ],
        correctOption: 2,
        explanation: 'You breathe faster but can still hold a conversation.',
      },
      {
        question: 'How often should adults do strengthening exercise?',
        options: ['Never', 'Once a year', 'Once a month', 'At least two days a week'],
        correctOption: 4,
        explanation: 'Work all the main muscle groups on two or more days.',
      },
      {
        question: 'You have not exercised for years. How should you start?',
        options: [
          'Gently, building up over time',
          'With a long run',
          'With the heaviest weights',
          'It is too late to start',
        ],
        correctOption: 1,
        explanation: 'Any activity helps, and building up gradually lowers the risk of injury.',
      },
    ],
  },
  {
    articleCode: 'salt',
    title: 'Salt in your food',
    questions: [
      {
        question: 'What is the daily salt limit for adults?',
        options: ['5 grams', '10 grams', '15 grams', '25 grams'],
        correctOption: 1,
        explanation: 'The limit includes the salt that is already in food.',
      },
      {
        question: 'Which of these usually has the most salt?',
        options: ['An apple', 'Plain yoghurt', 'Dried lentils', 'Pickles'],
        correctOption: 4,
        explanation: 'Pickles are kept in brine, so a small serving has a lot of salt.',
      },
      {
        question: 'How much sodium does sea salt have, compared with table salt?',
        options: ['None', 'About the same', 'About half', 'About a tenth'],
        correctOption: 2,
        explanation: 'Both are almost entirely sodium chloride.',
      },
      {
        question: 'What adds flavour without adding salt?',
        options: ['Soy sauce', 'A stock cube', 'Lemon and herbs', 'Olives'],
        correctOption: 3,
        explanation: 'Soy sauce, stock cubes and olives are all high in salt.',
      },
    ],
  },
  {
    articleCode: 'sleep',
    title: 'Better sleep',
    questions: [
      {
        question: 'How much sleep do most adults need?',
        options: ['3 to 4 hours', '5 to 6 hours', '7 to 9 hours', '11 to 12 hours'],
        correctOption: 3,
        explanation: 'Needs vary a little, but most adults need at least 7 hours.',
      },
      {
        question: 'Which habit helps you sleep?',
        options: [
          'Getting up at the same time every day',
          'A long evening nap',
          'Coffee after dinner',
          'Using your phone in bed',
        ],
        correctOption: 1,
        explanation: 'A fixed waking time keeps your body clock steady.',
      },
      {
        question: 'Which bedroom is best for sleep?',
        options: [
          'Bright and warm',
          'One with the television on',
          'Hot and airless',
          'Dark, quiet and cool',
        ],
        correctOption: 4,
        explanation: 'Light, noise and heat all disturb sleep.',
      },
      {
        question: 'How does alcohol affect sleep?',
        options: [
          'It improves the whole night',
          'It disturbs sleep later in the night',
          'It prevents snoring',
          'It has no effect',
        ],
        correctOption: 2,
        explanation: 'You may fall asleep sooner, but you wake more often later.',
      },
    ],
  },
  {
    articleCode: 'antibiotics',
    title: 'Using antibiotics well',
    questions: [
      {
        question: 'What do antibiotics work against?',
        options: ['Viruses', 'Bacteria', 'Allergies', 'Every cause of fever'],
        correctOption: 2,
        explanation: 'They have no effect on the viruses that cause colds and flu.',
      },
      {
        question: 'What usually helps with a cold?',
        options: ['Leftover antibiotics', 'Hard exercise', 'Drinking less', 'Rest and fluids'],
        correctOption: 4,
        explanation: 'Most colds get better by themselves within one to two weeks.',
      },
      {
        question: 'What can unnecessary antibiotics lead to?',
        options: ['Resistant bacteria', 'Stronger immunity', 'Fewer colds', 'Stronger bones'],
        correctOption: 1,
        explanation: 'Infections with resistant bacteria are harder to treat.',
      },
      {
        question: 'What should you do with leftover antibiotics?',
        options: [
          'Keep them for next time',
          'Give them to a relative',
          'Ask a pharmacist how to dispose of them',
          'Flush them away',
        ],
        correctOption: 3,
        explanation: 'Leftovers may be the wrong medicine or dose for another illness.',
      },
    ],
  },
  {
    articleCode: 'stroke',
    title: 'Recognising a stroke',
    questions: [
      {
        question: 'Which of these is a sign of a stroke?',
        options: [
          'A runny nose',
          'Itchy eyes',
          'A sore throat',
          'Sudden drooping on one side of the face',
        ],
        correctOption: 4,
        explanation: 'Sudden arm weakness and slurred speech are signs too.',
      },
      {
        question: 'What should you do first if you suspect a stroke?',
        options: ['Call 112', 'Let the person sleep', 'Give aspirin', 'Book an appointment'],
        correctOption: 1,
        explanation: 'The sooner treatment starts, the better it works.',
      },
      {
        question: 'What is most useful to tell the ambulance crew?',
        options: [
          "The person's height",
          'Their blood group',
          'When the signs started',
          'When they last exercised',
        ],
        correctOption: 3,
        explanation: 'Some treatments can be given only in the first hours.',
      },
      {
        question: 'The signs go away after ten minutes. What now?',
        options: [
          'Nothing more is needed',
          'It is still an emergency',
          'Wait to see if they return',
          'Go for a walk',
        ],
        correctOption: 2,
        explanation: 'Brief signs can be the warning of a larger stroke.',
      },
    ],
  },
];
