import type { GuideSite } from '../guidePage';

export const MONEY_SITE: GuideSite = {
  name: 'Plain Rupee',
  language: 'en',
  accentColor: '#2F4C94',
  guides: [
    {
      title: 'Building an emergency fund',
      sections: [
        {
          heading: 'How much to save',
          text: 'A common goal for an emergency fund is 3 to 6 months of essential expenses. Someone who spends ₹30,000 a month would aim for ₹90,000 to ₹1,80,000.',
        },
        {
          heading: 'Where to keep it',
          text: 'Keep the money where you can reach it within a day, such as a savings account or a sweep-in deposit. Bank deposits in India are insured up to ₹5 lakh for each depositor at each bank.',
        },
      ],
    },
    {
      title: 'A simple budget to save money',
      sections: [
        {
          heading: 'How to start saving',
          text: 'The 50-30-20 rule gives 50% of take-home pay to needs, 30% to wants and 20% to savings. Move the savings out automatically on the day your salary arrives. Track your spending for a month before you set any limits.',
        },
        {
          heading: 'Debt comes first',
          text: 'Credit cards often charge more than 36% a year on unpaid balances, so clear them before you invest.',
        },
      ],
    },
    {
      title: 'What a SIP is',
      sections: [
        {
          heading: 'How investing by SIP works',
          text: 'A systematic investment plan, or SIP, puts a fixed amount into a mutual fund at regular intervals. Many funds accept ₹500 a month. The same amount buys more units when prices are low and fewer when they are high.',
        },
        {
          heading: 'Risks and costs',
          text: 'A SIP does not guarantee a return, and equity funds suit goals that are at least 5 years away. Direct plans cost less than regular plans because they pay no distributor.',
        },
      ],
    },
  ],
};
