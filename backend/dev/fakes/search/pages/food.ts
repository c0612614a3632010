import type { GuideSite } from '../guidePage';

export const FOOD_SITE: GuideSite = {
  name: 'Small Kitchen Notes',
  language: 'en',
  accentColor: '#7A5A12',
  guides: [
    {
      title: 'Soft idlis at home',
      sections: [
        {
          heading: 'How to make the batter',
          text: 'Soak 4 cups of idli rice and 1 cup of urad dal separately for about 5 hours. Grind the dal until fluffy and the rice until slightly coarse, then mix them with salt. Leave the batter somewhere warm for 8 to 12 hours, until it has risen.',
        },
        {
          heading: 'Steaming',
          text: 'Steam the idlis for 10 to 12 minutes, and let them rest briefly before you lift them out. Batter from the second day makes good dosas.',
        },
      ],
    },
    {
      title: 'A good cup of masala chai',
      sections: [
        {
          heading: 'How to make it',
          text: 'Simmer crushed ginger and 2 cardamom pods in 1 cup of water for 3 minutes. Add 2 teaspoons of strong black tea, then 1 cup of milk and sugar to taste. Let the chai rise twice, and strain it into two cups.',
          figure: { caption: 'Tea gardens in Assam', scene: 'tea garden hills' },
        },
        {
          heading: 'Which tea to use',
          text: 'Assam CTC tea stands up to milk and spices better than delicate Darjeeling leaves.',
        },
      ],
    },
    {
      title: 'Khichdi for a quick dinner',
      sections: [
        {
          heading: 'How to make it',
          text: 'Rinse equal amounts of rice and moong dal, and fry cumin and ginger in a spoon of ghee. Add the grains with turmeric, salt and about 4 times as much water. Cook under pressure for 3 or 4 whistles, until everything is soft.',
        },
        {
          heading: 'What to serve with it',
          text: 'Rice and dal together give a more complete protein than either does alone. Serve khichdi with curd, pickle or a roasted papad.',
        },
      ],
    },
  ],
};
