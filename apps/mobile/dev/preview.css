body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* Inter stands in for the phone's system font, which react-native-web sets on every text. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
}

.page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  background: #dde0e8;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  flex: none;
  overflow: clip;
}

.phone input {
  outline: none;
}

/* react-native-web draws a Material switch. These rules give it the iOS shape. */
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-child(1) {
    height: 100% !important;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-top: 2px;
    background: #fff !important;
    translate: 2px;
  }

  &:has(> input:checked) > div:nth-child(2) {
    translate: -9px;
  }
}

/* Covers the corners. Inside a rounded clip, Chromium draws blurred surfaces with square corners. */
.page-wide .phone::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 40px;
  box-shadow: 0 0 0 40px #dde0e8;
  pointer-events: none;
}

.blur {
  flex: 1;
  border-radius: inherit;
  backdrop-filter: blur(20px) saturate(1.8);
}

.blur-light {
  background: rgb(255 255 255 / 60%);
}

.blur-dark {
  background: rgb(28 28 30 / 60%);
}

.panel {
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  width: 290px;
  max-height: calc(100dvh - 32px);
  overflow: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  font-size: 13px;
}

.panel h1 {
  margin: 0;
  font-size: 15px;
}

.panel label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}

.panel label.checkbox {
  display: flex;
  align-items: center;
  padding: 2px 0;
  font-weight: 400;
}

.panel input:not([type]) {
  padding: 8px 10px;
  border: 1px solid #c7c7cc;
  border-radius: 8px;
}

.panel button {
  margin: 6px 4px 0 0;
  padding: 4px 10px;
  border: 0;
  border-radius: 12px;
  background: #e5f0ff;
  color: #0066e0;
  font-size: 12px;
  cursor: pointer;
}

.panel output {
  color: #62626a;
  font-weight: 400;
  overflow-wrap: anywhere;
}
