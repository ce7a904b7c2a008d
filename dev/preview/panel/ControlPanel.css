.panel {
  --surface: #162033;
  --surface-raised: #212e46;
  --border: #283650;
  --text-secondary: #9faec4;
  --primary: #34d399;

  display: grid;
  align-content: start;
  gap: 10px;
  width: 340px;
  max-height: min(100vh, 844px);
  overflow-y: auto;
  color: #f8fafc;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
  scrollbar-width: thin;

  section,
  ul {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
  }

  section {
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }

  h2 {
    margin: 0;
    color: var(--text-secondary);
    font-size: 11px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  small {
    color: var(--text-secondary);
    font-size: 12px;
    overflow-wrap: anywhere;
  }

  code {
    color: var(--primary);
    font-size: 18px;
    font-weight: 700;
    letter-spacing: 0.08em;
  }

  button,
  select,
  input[type='text'] {
    padding: 6px 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface-raised);
    color: inherit;
    font: inherit;
  }

  button,
  label {
    cursor: pointer;
  }

  button:hover {
    border-color: var(--primary);
  }

  input[type='text'] {
    flex: 1;
    min-width: 0;
  }

  input[role='switch'] {
    width: 36px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    appearance: none;
    background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px no-repeat #55637a;
    cursor: inherit;
    transition: background 120ms;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-entry {
  display: grid;
  width: 100%;
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-wrap;
}

.panel-selectable {
  user-select: all;
}
