import { createSampleText } from './sampleText'

export const createSpamText = () =>
  createSampleText('Webinar series', [
    {
      uid: 'webinar-garden-planning',
      title: 'Planning a small garden',
      day: 1,
      start: '18:00',
      end: '19:00',
      location: 'Online',
    },
    {
      uid: 'offer-claim-prize',
      title: 'Click to claim your prize',
      day: 1,
      start: '19:00',
      end: '19:30',
    },
    {
      uid: 'offer-verify-account',
      title: 'Verify account at https://login.example/secure',
      day: 2,
      start: '09:00',
      end: '09:15',
    },
    { uid: 'offer-symbols-only', title: '$$$ 100% !!! $$$', day: 3 },
    {
      uid: 'offer-many-links',
      title: 'Weekend offers',
      day: 4,
      start: '12:00',
      end: '12:30',
      notes: ['shoes', 'bags', 'phones', 'travel']
        .map(name => `https://offers.example/${name}`)
        .join('\n'),
    },
    {
      uid: 'webinar-composting',
      title: 'Composting at home',
      day: 8,
      start: '18:00',
      end: '19:00',
      location: 'Online',
    },
  ])
