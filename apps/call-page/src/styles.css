:root {
  color-scheme: light dark;
  --header: light-dark(#1446a8, #14264d);
  --brand: light-dark(#1446a8, #94b7ff);
  --brand-surface: light-dark(#e3ebfb, #1d2f55);
  --background: light-dark(#f1f3f7, #0d111a);
  --surface: light-dark(#ffffff, #191f2c);
  --divider: light-dark(#d9dee8, #303a4e);
  --text: light-dark(#141b2b, #eff2f8);
  --text-secondary: light-dark(#4e586c, #aeb8cb);
  --success: light-dark(#14663a, #84dba7);
  --success-surface: light-dark(#dff3e6, #14331f);
  --warning: light-dark(#764600, #f6cb72);
  --warning-surface: light-dark(#fff0cf, #3b2c0a);
  --danger: light-dark(#b01f24, #ffa39e);
  --video-background: #0d111a;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  font:
    1rem/1.45 system-ui,
    sans-serif;
  color: var(--text);
  background: var(--background);
  overflow-wrap: anywhere;
}

#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  padding: 12px 16px;
  color: white;
  background: var(--header);
}

h1,
h2 {
  font-size: 1.25rem;
}

button {
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  font-weight: 600;
  color: var(--brand);
  background: var(--brand-surface);
  cursor: pointer;

  &:active {
    opacity: 0.6;
  }
  &.primary {
    color: #0a1d45;
    background: #94b7ff;
  }
  &.destructive {
    color: white;
    background: #b01f24;
  }
  &[data-off='true'] {
    color: var(--warning);
    background: var(--warning-surface);
  }
  &:disabled {
    color: #aeb8cb;
    background: #283042;
    cursor: default;
  }
}

main {
  padding: 16px;
}

.message {
  max-width: 560px;
  margin: 48px auto;
}

.consultation,
aside,
.card {
  display: grid;
  gap: 16px;
}

aside {
  align-content: start;
}

.card,
.call {
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
}

.card {
  gap: 12px;
  padding: 16px;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 4px 16px;
}

dt,
.secondary {
  color: var(--text-secondary);
}

.reason {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.caller {
  padding: 8px 12px;
  border-radius: 8px;
  color: var(--warning);
  background: var(--warning-surface);
}

.call {
  display: flex;
  flex-direction: column;
  min-height: 420px;
  overflow: hidden;
}

.prompt,
.feeds {
  flex: 1;
  color: white;
  background: var(--video-background);
}

.prompt {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  text-align: center;
}

.banner {
  padding: 10px;
  font-weight: 600;
  text-align: center;
  color: var(--brand);
  background: var(--brand-surface);

  &[data-status='connected'] {
    color: var(--success);
    background: var(--success-surface);
  }
  &[data-status='reconnecting'] {
    color: var(--warning);
    background: var(--warning-surface);
  }
}

.feeds {
  position: relative;

  > * {
    position: absolute;
  }
  .remote {
    width: 100%;
    height: 100%;
  }
  .local {
    right: 16px;
    bottom: 16px;
    width: min(200px, 30%);
    border: 2px solid white;
    border-radius: 12px;
    transform: scaleX(-1);
  }
}

.remote-settings {
  top: 16px;
  left: 16px;
  display: grid;
  gap: 4px;

  p {
    padding: 4px 12px;
    border-radius: 8px;
    background: #283042;
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 12px;
}

.shared-item {
  padding-top: 12px;
  border-top: 1px solid var(--divider);

  h3,
  a {
    font-size: 1rem;
    font-weight: 600;
  }
  a {
    color: var(--brand);
  }
}

table {
  width: 100%;
  margin-top: 4px;
  table-layout: fixed;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  text-align: right;

  th {
    font-weight: normal;
    color: var(--text-secondary);
  }
  tbody th {
    text-align: left;
  }
}

.lab-report {
  white-space: pre-line;

  table {
    text-align: left;
  }
  th,
  td {
    padding: 2px 8px 2px 0;
    vertical-align: top;
  }
}

.flag {
  font-weight: 600;
  color: var(--warning);

  &[data-flag^='critical'] {
    color: var(--danger);
  }
}

.follow-ups {
  form {
    display: grid;
    gap: 12px;
  }
  label {
    display: grid;
    gap: 4px;
    font-weight: 600;
  }
  input:not([type='checkbox']) {
    min-height: 44px;
    padding: 0 12px;
    border: 1px solid var(--text-secondary);
    border-radius: 8px;
    font: inherit;
    font-weight: normal;
  }
  [role='alert'] {
    color: var(--danger);
  }

  .option,
  .follow-up,
  .button-row {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  .option {
    min-height: 32px;
    font-weight: normal;
  }
  .follow-up > div,
  .button-row > button {
    flex: 1;
  }
}

@media (width >= 900px) {
  #root {
    height: 100dvh;
  }

  .consultation {
    flex: 1;
    grid-template-columns: 1fr 440px;
    min-height: 0;
  }

  aside {
    overflow-y: auto;
  }
}
