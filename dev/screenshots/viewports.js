const PHONE_VIEWPORTS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
]

const WIDE_VIEWPORTS = [
  { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
]

module.exports = { PHONE_VIEWPORTS, WIDE_VIEWPORTS }
