/* A wide window shows the app in a column as wide as a phone. */
#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  box-shadow: 0 0 0 100vmax #8b857433;
  overflow: hidden;
}

/* The app draws its own focus border around inputs. */
#root input,
#root textarea {
  outline: none;
}

.dev-panel {
  position: fixed;
  top: 40%;
  right: 0;
  display: flex;
  align-items: center;
  transform: translateY(-50%);
}
.dev-panel > button,
.dev-panel > section,
button.dev-sms {
  background: #24324a;
  color: #fff;
  font:
    13px/20px system-ui,
    sans-serif;
}
.dev-panel > button {
  padding: 8px 0;
  border-radius: 4px 0 0 4px;
  font-size: 9px;
  line-height: 14px;
  opacity: 0.7;
  writing-mode: vertical-rl;
}
.dev-panel > section {
  display: grid;
  gap: 8px;
  width: 330px;
  max-height: 76vh;
  padding: 16px;
  overflow-y: auto;
  border-radius: 8px;
}
.dev-panel h2 {
  font-weight: 700;
}
.dev-panel p,
.dev-panel label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}
.dev-panel select {
  max-width: 60%;
  color: #000;
}
.dev-panel code,
.dev-sms code {
  font-weight: 700;
  white-space: nowrap;
  user-select: all;
}
button.dev-sms {
  position: fixed;
  top: 0;
  left: 50%;
  padding: 0 12px;
  border-radius: 0 0 8px 8px;
  white-space: nowrap;
  transform: translateX(-50%);
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#root div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.dev-camera {
  position: absolute;
  inset: 0;
  background: center / cover;
}
.dev-camera menu {
  position: absolute;
  inset: auto 0 6px;
  display: flex;
  justify-content: center;
  gap: 4px;
  margin: 0;
  padding: 0;
}
.dev-camera menu > * {
  padding: 6px 8px;
  border: 1px solid #777;
  border-radius: 4px;
  background: #000c;
  color: #fff;
  font: 11px system-ui;
  cursor: pointer;
}
