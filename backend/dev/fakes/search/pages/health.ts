import type { GuideSite } from '../guidePage';

export const HEALTH_SITE: GuideSite = {
  name: 'Steady Habits',
  language: 'en',
  accentColor: '#1F6B5C',
  guides: [
    {
      title: 'How to sleep better',
      sections: [
        {
          heading: 'Habits that help you sleep',
          text: 'Going to bed and waking at the same time every day, weekends included, steadies the body clock. Keep the bedroom dark, quiet and cool, and put screens away 30 minutes before bed. Morning daylight makes it easier to fall asleep at night.',
          figure: { caption: 'A quiet night', scene: 'night moon hills' },
        },
        {
          heading: 'When you cannot fall asleep',
          text: 'If you are still awake after about 20 minutes, get up and do something calm in dim light. See a doctor when poor sleep lasts for weeks or affects your days.',
        },
      ],
    },
    {
      title: 'How much sleep you need',
      sections: [
        {
          heading: 'Hours by age',
          text: 'Most adults need 7 to 9 hours of sleep a night. Teenagers need 8 to 10 hours, and children of school age need 9 to 12.',
        },
        {
          heading: 'Naps, tea and coffee',
          text: 'A nap of about 20 minutes in the early afternoon restores alertness without spoiling the night. Caffeine can disturb sleep even 6 hours after the last cup of tea or coffee.',
        },
      ],
    },
    {
      title: 'Start running: your first 5K',
      sections: [
        {
          heading: 'How to start',
          text: 'Begin with 3 sessions a week, and alternate 1 minute of easy running with 2 minutes of walking. Keep a pace at which you can still talk in full sentences. Most beginners can run 5 km after 8 to 10 weeks.',
          figure: { caption: 'An early start', scene: 'dawn running path' },
        },
        {
          heading: 'Avoiding injury',
          text: 'Leave a rest day between runs, and add distance gradually. Stop if a pain is sharp or changes your stride.',
        },
      ],
    },
    {
      title: 'What to eat before a run',
      sections: [
        {
          heading: 'Before a morning run',
          text: 'Eat a light snack, such as a banana or a slice of toast, 30 to 60 minutes before a morning run. After a full meal, wait 2 to 3 hours. Fried food and a lot of fibre can upset the stomach on the way.',
        },
        {
          heading: 'Water and recovery',
          text: 'Water is enough for most runs under an hour. Afterwards, have carbohydrate and protein together, such as idli with sambar or eggs with roti.',
        },
      ],
    },
    {
      title: 'Training for a half marathon',
      sections: [
        {
          heading: 'How long to train',
          text: 'A half marathon is 21.1 km, and most plans take 12 to 16 weeks for someone who already runs 5 km. Build one slow long run each week, up to about 16 to 18 km.',
          figure: { caption: 'The long road', scene: 'green hill road' },
        },
        {
          heading: 'Race week',
          text: 'Cut your distance in the last 2 weeks so that your legs arrive fresh. Try no new shoes or food on race day.',
        },
      ],
    },
    {
      title: 'Easing everyday stress',
      sections: [
        {
          heading: 'How to calm down',
          text: 'Breathe in for 4 counts and out for 6, and keep going for a few minutes. A short walk or a talk with a friend also eases stress. Writing a worry down can make it easier to set aside.',
          figure: { caption: 'Still water', scene: 'mist lake' },
        },
        {
          heading: 'When to ask for help',
          text: 'Talk to a doctor or counsellor when anxiety or low mood lasts more than 2 weeks. In India, Tele-MANAS answers free of charge on 14416, day and night.',
        },
      ],
    },
  ],
};
