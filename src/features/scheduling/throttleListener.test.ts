import { throttleListener } from './throttleListener'

it('passes on one value per 100 ms', () => {
  const clock = jest.spyOn(Date, 'now')
  const receivedTimes = []
  const reportTime = throttleListener(time => receivedTimes.push(time))

  for (const time of [0, 40, 99, 100, 150, 230]) {
    clock.mockReturnValue(time)
    reportTime(time)
  }

  expect(receivedTimes).toEqual([0, 100, 230])
})
