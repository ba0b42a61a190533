import { createSampleText } from './sampleText'

const LISBON = 'Europe/Lisbon'

export const createTripText = () =>
  createSampleText('Lisbon trip', [
    {
      uid: 'booking-k7q2xd-outbound',
      title: 'Flight to Lisbon',
      day: 10,
      start: '08:40',
      end: '11:15',
      zone: 'Europe/Berlin',
      endZone: LISBON,
      location: 'Berlin Brandenburg, Terminal 1',
      notes: 'Booking K7Q2XD, seat 14A.\nCheck in at https://airline.example/check-in',
      alarms: [180],
    },
    {
      uid: 'booking-k7q2xd-hotel',
      title: 'Hotel in Alfama',
      day: 10,
      endDay: 13,
      location: 'Alfama, Lisboa',
      notes: 'Check-in from 15:00. Breakfast is included.',
    },
    {
      uid: 'booking-k7q2xd-tour',
      title: 'Belém walking tour',
      day: 11,
      start: '10:00',
      end: '12:30',
      zone: LISBON,
      location: 'Praça do Império',
      alarms: [60],
    },
    {
      uid: 'booking-k7q2xd-return',
      title: 'Flight home',
      day: 13,
      start: '17:05',
      end: '21:35',
      zone: LISBON,
      endZone: 'Europe/Berlin',
      location: 'Lisbon Airport, Terminal 1',
      alarms: [180],
    },
  ])
