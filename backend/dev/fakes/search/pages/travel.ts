import type { GuideSite } from '../guidePage';

export const TRAVEL_SITE: GuideSite = {
  name: 'Window Seat',
  language: 'en',
  accentColor: '#A8482A',
  guides: [
    {
      title: 'Hampi by season',
      sections: [
        {
          heading: 'When to visit',
          text: 'The rains leave by late October. From November to February the days are dry and cool, which makes it the best time to visit Hampi. Book a room early if you travel in late December.',
          figure: { caption: 'Boulders in winter light', scene: 'hampi boulders' },
        },
        {
          heading: 'Summer and monsoon',
          text: 'By April the afternoons often pass 38 °C, and the ruins have little shade. The monsoon, from June to September, turns the fields green but can stop the river boats.',
        },
      ],
    },
    {
      title: 'Two days in Hampi',
      sections: [
        {
          heading: 'What to see first',
          text: 'Climb Matanga Hill for sunrise, then follow the river path to the Vittala Temple and its stone chariot. The climb takes about 30 minutes, so carry a torch.',
          figure: { caption: 'Matanga Hill', scene: 'hampi matanga sunrise' },
        },
        {
          heading: 'What to see by the river',
          text: 'The Virupaksha Temple stands beside the Tungabhadra and is still in daily worship. End the day on Hemakuta Hill, a gentle slope with a wide view of the sunset.',
          figure: { caption: 'The river', scene: 'green river valley' },
        },
        {
          heading: 'The second day',
          text: 'Hire a bicycle for the Royal Centre, where the Lotus Mahal and the Elephant Stables stand close together. Hampi was the seat of the Vijayanagara Empire and became a World Heritage Site in 1986.',
          figure: { caption: 'Hemakuta Hill', scene: 'hemakuta sunset' },
        },
      ],
    },
    {
      title: 'Getting to Hampi',
      sections: [
        {
          heading: 'How to reach it by train',
          text: 'The nearest large railway station is Hosapete, about 13 km from Hampi. The overnight Hampi Express runs there from Mysuru and Bengaluru. Local buses and autos cover the last stretch in about 30 minutes.',
        },
        {
          heading: 'Where to stay',
          text: 'Hosapete has the larger hotels, while Kamalapura and Anegundi have quieter guesthouses near the ruins. By road, Bengaluru is about 350 km away.',
        },
      ],
    },
    {
      title: 'The Kerala backwaters',
      sections: [
        {
          heading: 'When to visit',
          text: 'The backwaters of Kerala are at their most pleasant from November to February. The monsoon arrives in early June and brings lower prices.',
          figure: { caption: 'Vembanad Lake', scene: 'green lake with boat' },
        },
        {
          heading: 'What to see',
          text: 'Most houseboats leave from Alappuzha around noon and return the next morning. A canoe reaches the narrow canals of Kuttanad, where rice is grown below sea level. Public ferries cross the same water for a small fare.',
          figure: { caption: 'A canal at dusk', scene: 'dusk water canal' },
        },
      ],
    },
    {
      title: 'A first trip to Ladakh',
      sections: [
        {
          heading: 'When to visit',
          text: 'The roads to Ladakh from Manali and Srinagar are usually open from about June to September. Flights to Leh run all year.',
          figure: { caption: 'Pangong Lake', scene: 'dawn lake pangong' },
        },
        {
          heading: 'Altitude and what to pack',
          text: 'Leh lies at about 3,500 metres, so rest for 48 hours before you go higher. Pack warm layers, sunglasses and sunscreen in every season. A worsening headache or breathlessness at rest means you should descend and see a doctor.',
          figure: { caption: 'Nubra Valley', scene: 'desert nubra' },
        },
      ],
    },
    {
      title: 'Goa in the monsoon',
      sections: [
        {
          heading: 'When to visit',
          text: 'The monsoon covers Goa from June to September, and July is the wettest month. For dry beach days, come between November and February.',
          figure: { caption: 'Clouds over the coast', scene: 'monsoon coast' },
        },
        {
          heading: 'What to see',
          text: 'The sea is too rough for swimming in the rains, and most beach shacks close. Walk through the painted lanes of Fontainhas instead, or see the churches of Old Goa.',
        },
      ],
    },
  ],
};
