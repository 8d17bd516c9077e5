/* The server appends --brand, --brand-tint and --band from campus.config.ts. */
:root {
  --page: #f9fafb;
  --card: #fff;
  --text: #111827;
  --text-muted: #4b5563;
  --line: #e5e7eb;
  --success: #15803d;
  --warning: #b45309;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0f17;
    --card: #161c28;
    --text: #f3f4f6;
    --text-muted: #aeb6c4;
    --line: #2c3547;
    --success: #4ade80;
    --warning: #fbbf24;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font:
    1.25rem/1.35 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h2 {
  min-width: 0;
  font-size: 1.5rem;
  line-height: 1.2;
}

.stub {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 6%);
}

.band {
  margin: -1px -1px 0;
  padding: 12px 16px;
  border-radius: 16px 16px 0 0;
  background: var(--band);
  color: #fff;
  font-size: 1rem;
}

.band h1 {
  font-size: 1.25rem;
  font-weight: 800;
}

.event {
  display: flex;
  align-items: center;
  padding: 16px 16px 0;
}

.event h2 {
  font-size: clamp(1rem, 6vw, 1.5rem);
}

.date-block {
  flex: none;
  min-width: 56px;
  margin-right: 12px;
  padding: 8px;
  border-radius: 12px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
  text-transform: uppercase;
}

.date-block strong {
  display: block;
  font-size: 1.5rem;
}

.code {
  padding: 16px 16px 0;
}

.code > svg {
  display: block;
  width: 100%;
  max-width: 320px;
  height: auto;
  margin: 0 auto;
  border: 1px solid var(--line);
  border-radius: 12px;
  forced-color-adjust: none;
}

.countdown {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 12px 0 4px;
  font-weight: 600;
}

.countdown svg {
  flex: none;
  width: 24px;
  margin-right: 8px;
  transform: rotate(-90deg);
  fill: none;
  stroke: var(--line);
  stroke-width: 3.5;
}

.countdown circle + circle {
  stroke: var(--brand);
}

.hint {
  padding-bottom: 20px;
  color: var(--text-muted);
  font-size: 1.125rem;
  text-align: center;
}

.notice {
  padding: 24px 16px;
  text-align: center;
}

.notice[data-tone='success'] {
  color: var(--success);
}

.notice[data-tone='warning'] {
  color: var(--warning);
}

.notice[data-tone='danger'] {
  color: var(--danger);
}

.notice svg {
  width: 64px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}

/* Under a code, the notice drops its icon to stay on the first screen. */
.code:not([hidden]) + [role='status'] svg {
  display: none;
}

.notice p {
  margin-top: 8px;
  color: var(--text-muted);
}

.details {
  position: relative;
  padding: 8px 16px 20px;
  border-top: 2px dashed var(--line);
}

/* The notches at both ends of the perforation. */
.details::before,
.details::after {
  content: '';
  position: absolute;
  top: -13px;
  left: -1px;
  width: 11px;
  height: 22px;
  border: 1px solid var(--line);
  border-left: 0;
  border-radius: 0 12px 12px 0;
  background: var(--page);
}

.details::after {
  right: -1px;
  left: auto;
  transform: scaleX(-1);
}

.details dt {
  margin-top: 12px;
  color: var(--text-muted);
  font-size: 1rem;
}

.details dd {
  font-weight: 600;
}

/* With enlarged text, the code or the status comes before the event's title. */
@media (max-width: 19rem) {
  body,
  .hint {
    font-size: 1rem;
  }

  h2 {
    font-size: 1.25rem;
  }

  .stub {
    display: flex;
    flex-direction: column;
  }

  .event,
  .details {
    order: 1;
  }

  .event {
    padding: 0 16px 20px;
  }

  .date-block {
    display: none;
  }
}
