:root {
  color-scheme: light dark;
  --column-width: 100vw;
  --backdrop: light-dark(#d9d3c7, #0b0806);
  --surface: light-dark(#ffffff, #241b15);
  --text: light-dark(#211812, #f4eee7);
  --primary: light-dark(#1d5b3e, #7fd0a0);
  --primary-container: light-dark(#e3efe7, #1c3527);
}

html,
body,
#root {
  height: 100%;
}

html {
  overflow: hidden;
  background: var(--backdrop);
}

body {
  width: var(--column-width);
  margin: 0 auto;
  /* Modals are position: fixed children of body. A transform keeps them inside its box. */
  transform: translateZ(0);
}

#root {
  display: flex;
}

/* Expo shows this badge over the app whenever a project file changes, screenshots included. */
.__expo_fast_refresh {
  display: none !important;
}

.report-preview {
  flex: 1;
  width: 100%;
  border: 0;
}

.preview-panel {
  box-sizing: border-box;
  padding: 16px;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  accent-color: var(--primary);
  font: 13px/1.4 Inter-Regular;
  overflow-wrap: anywhere;

  & h2 {
    margin: 0;
    font: 19px BricolageGrotesque-Bold;
  }

  & button,
  & a {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-top: 8px;
    padding: 1em 0.5em;
    border: 0;
    border-radius: 12px;
    background: var(--primary-container);
    color: var(--primary);
    font: 1em/1 Inter-SemiBold;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
}

.system-dialog {
  width: calc(var(--column-width) - 24px);
  max-width: 480px;
  margin-bottom: 12px;
  font-size: 16px;

  &::backdrop {
    width: var(--column-width);
    margin: auto;
    background: rgb(15 9 5 / 60%);
  }

  & input {
    box-sizing: border-box;
    width: 100%;
    margin: 12px 0 4px;
    padding: 12px;
    font: inherit;
  }
}

.control-panel {
  position: absolute;
  top: 16px;
  left: calc(100% + 16px);
  width: 220px;
  max-height: calc(100% - 32px);
  overflow-y: auto;

  & summary {
    margin: 12px 0 4px;
    font-family: Inter-SemiBold;
    cursor: pointer;
  }

  & label {
    display: flex;
    align-items: start;
    gap: 4px;
    padding: 3px 0;
  }
}

@media (min-width: 901px) {
  :root {
    --column-width: 390px;
  }
}
