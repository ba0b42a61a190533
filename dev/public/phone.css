@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  scrollbar-width: none;
}
* {
  scrollbar-width: none;
}
html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#f2f2f6, #000);
}
#app {
  display: flex;
}
input:focus {
  outline: none;
}
.build-message {
  margin: auto;
  font: 15px Inter-Regular;
  opacity: 0.6;
}

dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f6f6f8, #2c2c2e);
  font: 13px/18px Inter-Regular;
  text-align: center;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: rgb(0 0 0 / 35%);
}
dialog h2 {
  margin: 20px 16px 4px;
  font: 17px/22px Inter-SemiBold;
}
dialog p {
  margin: 0 16px 18px;
  white-space: pre-line;
}
dialog button {
  display: block;
  width: 100%;
  min-height: 44px;
  border: 0;
  border-top: 1px solid light-dark(#d8d8dc, #48484a);
  outline: none;
  background: none;
  color: light-dark(#0068d9, #4da3ff);
  font: 17px Inter-Regular;
  cursor: pointer;
}
dialog button.destructive {
  color: light-dark(#c9261c, #ff6b62);
}

/* A covered screen keeps its size, as on a phone. At size zero, FlashList would render every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone the switch is the platform's own. This draws react-native-web's like that of iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  border-radius: 16px;
  background: light-dark(#e4e4e9, #39393d);

  > :first-child {
    visibility: hidden;
  }

  > :nth-child(2) {
    left: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }

  &:has(:checked) {
    background: #34c759;

    > :nth-child(2) {
      left: 22px !important;
    }
  }
}
