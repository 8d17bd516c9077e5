:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #111827);
  --text: light-dark(#111827, #f9fafb);
  --muted-text: light-dark(#4b5563, #9ca3af);
  --line: light-dark(#e5e7eb, #273244);
  --brand: light-dark(#047857, #34d399);
  --tint: light-dark(#ecfdf5, #0b2f26);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

#root {
  display: grid;
  grid-template: 100vh / 392px minmax(0, 1fr);
  color: var(--text);
  font: 13px/1.45 Inter-Regular;
}

aside {
  display: flex;
  flex-direction: column;
  justify-content: safe center;
  gap: clamp(16px, 3vh, 32px);
  padding: 20px 24px 8px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--surface);

  p {
    color: var(--muted-text);
  }
}

.brand {
  display: grid;
  grid-template-columns: 52px 1fr;
  column-gap: 14px;

  img {
    grid-row: span 2;
    width: 100%;
    padding: 8px;
    border-radius: 14px;
    background: linear-gradient(135deg, #059669, #065f46);
  }

  h1 {
    font: 28px/1.15 Inter-ExtraBold;
    letter-spacing: -0.03em;
  }
}

.steps {
  display: grid;
  gap: 8px;
  counter-reset: step;

  li {
    display: flex;
    align-items: center;
    gap: 10px;
    counter-increment: step;
  }

  li::before {
    content: counter(step);
    flex: 0 0 22px;
    border-radius: 50%;
    background: var(--brand);
    color: var(--surface);
    font: 12px/22px Inter-Bold;
    text-align: center;
  }
}

.logins {
  display: grid;
  gap: 8px;

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }

  h2 {
    font: 16px Inter-Bold;
  }

  h3 {
    font: 14px Inter-SemiBold;
  }

  code {
    color: var(--brand);
    font: 12px/1.5 Inter-SemiBold;
    user-select: all;
  }

  ul {
    border: 1px solid var(--line);
    border-radius: 16px;
  }

  li {
    display: grid;
    grid-template-columns: 1fr auto auto;
    align-items: center;
    column-gap: 6px;
    padding: 10px 14px;

    & + li {
      border-top: 1px solid var(--line);
    }

    p,
    code {
      grid-column: 1 / -1;
      font-size: 12px;
    }
  }

  button {
    padding: 0 12px;
    border: 0;
    border-radius: 14px;
    background: var(--tint);
    color: var(--brand);
    font: 12px/28px Inter-SemiBold;
    cursor: pointer;

    &:hover {
      background: var(--brand);
      color: var(--surface);
    }
  }

  [role='status'] {
    min-height: 1lh;
    color: light-dark(#b45309, #fbbf24);
  }
}

main {
  position: relative;
  overflow: hidden;
  background: radial-gradient(
    ellipse at 50% 35%,
    light-dark(#f4fdf8, #12352c),
    light-dark(#cfe8dc, #060d12)
  );
}

.phones {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  gap: 56px;
  padding: 24px 40px;
  transform: translate(-50%, -50%) scale(var(--scale, 1));
}

.phone {
  display: grid;
  justify-items: center;
  gap: 20px;
}

.phone-body {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: #0b0f14;
  box-shadow:
    inset 0 0 0 2px #4b5563,
    0 30px 60px -24px rgb(2 44 34 / 60%);

  iframe {
    display: block;
    width: 390px;
    height: 820px;
    border: 0;
    border-radius: 47px;
    background: var(--surface);
  }

  /* The camera cut-out and the home indicator. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    border-radius: 16px;
    translate: -50%;
    pointer-events: none;
  }

  &::before {
    top: 21px;
    width: 104px;
    height: 28px;
    background: black;
  }

  &::after {
    bottom: 20px;
    width: 132px;
    height: 5px;
    background: #8b929e;
  }
}

.phone-switches {
  display: flex;
  justify-content: space-between;
  width: 472px;
  height: 52px;
  padding: 0 20px 0 16px;
  border: 1px solid var(--line);
  border-radius: 26px;
  background: var(--surface);
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 16px Inter-SemiBold;
  cursor: pointer;

  input {
    width: 38px;
    height: 22px;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, white 8px, transparent 9px) left / 22px
      no-repeat #8b929e;
    cursor: inherit;
    transition: background 150ms;

    &:checked {
      background-color: var(--brand);
      background-position: right;
    }
  }
}
