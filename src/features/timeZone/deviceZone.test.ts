import { HOUR_MS } from './isoDate'
import { getZoneRules, invalidateDeviceZone } from './zoneRules'

it('follows a new device zone while Date keeps the old offset, as on Hermes', () => {
  getZoneRules(null)
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Asia/Tokyo' })

  invalidateDeviceZone()

  expect(getZoneRules(null).getOffset(Date.UTC(2027, 2, 6))).toBe(9 * HOUR_MS)
})
