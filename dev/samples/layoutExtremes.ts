import { createSampleText } from './sampleText'

const LONG_TITLE =
  'Opening plenary on the future of regional rail, with the working groups for timetabling, accessibility, ticketing and night trains, followed by questions from delegates and a tour of the new main depot'

const ATTENDEE_STATUSES = ['ACCEPTED', 'TENTATIVE', 'DECLINED', 'NEEDS-ACTION']

const ATTENDEE_LINES = Array.from({ length: 50 }, (_, index) => {
  const status = ATTENDEE_STATUSES[index % ATTENDEE_STATUSES.length]
  return `ATTENDEE;CN=Delegate ${index + 1};PARTSTAT=${status}:mailto:delegate${index + 1}@rail.example`
})

/** Content at the limits of the layout: long text, many attendees and other scripts. */
export const createLayoutExtremesText = () =>
  createSampleText('Rail conference', [
    {
      uid: 'conference-opening-plenary',
      title: LONG_TITLE,
      day: 12,
      start: '09:00',
      end: '11:00',
      location:
        'Congress Centre, north wing, third floor, main auditorium, entrance from the river side',
      notes: 'Slides: https://bit.ly/rail-plenary-example',
      lines: [
        'CLASS:PRIVATE',
        'ORGANIZER;CN=Conference office:mailto:office@rail.example',
        ...ATTENDEE_LINES,
      ],
    },
    { uid: 'conference-exhibition', title: 'Exhibition', day: 12, endDay: 15, location: 'Hall 4' },
    {
      uid: 'conference-japanese-session',
      title: '新幹線の運行計画に関する分科会',
      day: 13,
      start: '17:00',
      end: '18:30',
      zone: 'Asia/Tokyo',
      location: '東京会場 第二会議室',
      notes: '資料は当日配布します。',
    },
    {
      uid: 'conference-arabic-session',
      title: 'ورشة عمل حول تخطيط السكك الحديدية',
      day: 13,
      start: '14:00',
      end: '15:30',
      location: 'قاعة المؤتمرات الكبرى',
      notes: 'يرجى الحضور قبل الموعد بعشر دقائق.',
    },
    {
      uid: 'conference-night-train',
      title: 'Night train to Vienna',
      day: 15,
      endDay: 16,
      start: '21:40',
      end: '07:05',
    },
  ])
