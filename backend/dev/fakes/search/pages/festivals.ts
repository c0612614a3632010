import type { GuideSite } from '../guidePage';

export const FESTIVAL_SITE: GuideSite = {
  name: 'The Festival Almanac',
  language: 'en',
  accentColor: '#8A3470',
  guides: [
    {
      title: 'Pongal, day by day',
      sections: [
        {
          heading: 'What it is and when it is celebrated',
          text: 'Pongal is the Tamil harvest festival, celebrated over four days in mid-January. The main day, Thai Pongal, usually falls on 14 or 15 January and gives thanks to the sun.',
          figure: { caption: 'Fields at harvest', scene: 'gold harvest fields' },
        },
        {
          heading: 'The four days',
          text: 'On Bhogi, families clean the house and clear out old things. On Thai Pongal, new rice is boiled with milk and jaggery until the pot overflows. Mattu Pongal honours cattle, and Kaanum Pongal is for outings with relatives.',
        },
      ],
    },
    {
      title: 'Harvest festivals of January',
      sections: [
        {
          heading: 'One season, many names',
          text: 'Pongal, Makar Sankranti, Lohri and Magh Bihu all fall in the middle of January. Their dates hardly move because they follow the solar calendar.',
        },
        {
          heading: 'How each is celebrated',
          text: 'Gujarat flies kites for Makar Sankranti, which it calls Uttarayan. Punjab lights bonfires on the night of Lohri. Assam marks Magh Bihu with a shared feast and rice cakes called pitha.',
          figure: { caption: 'A January morning', scene: 'dawn kites' },
        },
      ],
    },
    {
      title: 'The five days of Diwali',
      sections: [
        {
          heading: 'What it is and when it is celebrated',
          text: 'Diwali, the festival of lights, falls on a new moon between mid-October and mid-November. In much of north India it recalls Rama’s return to Ayodhya after 14 years of exile.',
          figure: { caption: 'An autumn evening', scene: 'dusk lamps river' },
        },
        {
          heading: 'The five days',
          text: 'The festival opens with Dhanteras and Naraka Chaturdashi. On the third evening, families light rows of lamps and worship Lakshmi. Govardhan Puja and Bhai Dooj close the week.',
        },
      ],
    },
    {
      title: 'Onam and the sadya',
      sections: [
        {
          heading: 'What it is and when it is celebrated',
          text: 'Onam is Kerala’s ten-day harvest festival, celebrated in August or September. It welcomes the yearly return of King Mahabali.',
          figure: { caption: 'Boat races on the Pamba', scene: 'green river boat race' },
        },
        {
          heading: 'Flowers and food',
          text: 'Homes lay a flower carpet called a pookalam, which grows each day. The sadya is a vegetarian meal on a banana leaf, often with more than 20 dishes.',
        },
      ],
    },
  ],
};
