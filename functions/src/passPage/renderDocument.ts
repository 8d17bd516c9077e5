import {createHash} from 'node:crypto';

import type {Dependencies, PassPageAssets} from '../dependencies';

type Campus = Dependencies['campus'];

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const toHashSource = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

const renderBrandStyles = ({light, dark}: Campus['brandColors']): string => `
:root { --brand: ${light.color}; --brand-tint: ${light.tint}; --band: ${light.color} }
@media (prefers-color-scheme: dark) { :root { --brand: ${dark.color}; --brand-tint: ${dark.tint} } }`;

/** The browser code fills in the elements that have an id. */
const renderBody = (campusName: string): string => `
<main class="stub">
  <header class="band">
    <h1>Guest pass</h1>
    <p dir="auto">${escapeHtml(campusName)}</p>
  </header>
  <div id="event" class="event" hidden>
    <p class="date-block" aria-hidden="true"><span id="month"></span><strong id="day"></strong></p>
    <h2 id="eventTitle" dir="auto"></h2>
  </div>
  <div id="code" class="code" hidden>
    <svg id="qrCode" role="img" aria-label="QR code to show at the entrance"></svg>
    <div id="countdown" class="countdown">
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="12" cy="12" r="10"/><circle id="ring" cx="12" cy="12" r="10" pathLength="1"/>
      </svg>
      <p id="countdownText" role="timer"></p>
    </div>
    <p id="hint" class="hint">Show this page at the entrance, not a screenshot.</p>
  </div>
  <div role="status">
    <div id="notice" class="notice" hidden>
      <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path id="noticeIcon"/></svg>
      <h2 id="noticeTitle"></h2>
      <p id="noticeMessage"></p>
    </div>
  </div>
  <noscript><p class="notice">Turn on JavaScript to see your pass.</p></noscript>
  <dl id="details" class="details" hidden>
    <div id="guestRow"><dt>Guest</dt><dd><bdi id="guestLabel"></bdi></dd></div>
    <div><dt>Invited by</dt><dd><bdi id="hostName"></bdi></dd></div>
    <div><dt>When (campus time)</dt><dd id="date"></dd><dd id="time"></dd></div>
    <div id="doorsRow"><dt>Doors open</dt><dd id="doorsOpenTime"></dd></div>
    <div><dt>Where</dt><dd><bdi id="venue"></bdi></dd></div>
  </dl>
</main>`;

/** Returns the page, and a policy that allows only its inline script and styles. */
export const renderDocument = (campus: Campus, assets: PassPageAssets) => {
  const styles = assets.styles + renderBrandStyles(campus.brandColors);
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="description" content="Open this link and show the code at the entrance.">
<title>Guest pass</title>
<link rel="icon" href="data:,">
<style>${styles}</style>
</head>
<body>${renderBody(campus.name)}
<script>${assets.script}</script>
</body>
</html>`;

  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${toHashSource(assets.script)}`,
    `style-src ${toHashSource(styles)}`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  return {html, contentSecurityPolicy};
};
