:root {
  color-scheme: light dark;
  --desk: light-dark(#cbd5e1, #020617);
  --paper: light-dark(#fff, #000);
  --bar: light-dark(#f6f6f8, #161618);
  --line: light-dark(#d8d8dc, #38383a);
  --ink: light-dark(#111, #f5f5f7);
  --faint: light-dark(#636366, #a1a1a6);
  --theirs: light-dark(#e9e9eb, #26262a);
  --mine: #1a6fe0;
  --link: light-dark(#1560c8, #62a8ff);
  --drawer: light-dark(#f8fafc, #111827);
}

#root {
  align-items: center;
  justify-content: center;
  background: var(--desk);
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: var(--paper);
  color: var(--ink);
  font:
    16px/1.3 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
}

/* Wider than a tablet held upright, and taller than a phone on its side. */
@media (min-width: 900px) and (min-height: 500px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 48px);
    border-radius: 28px;
    box-shadow:
      0 0 0 10px #1c1c1e,
      0 30px 80px #0007;
  }
}

:where(.title-bar, .chat, .alert) :where(button, input),
.grabber {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
:where(.phone button:enabled) {
  cursor: pointer;
}

.title-bar {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 44px;
  padding: 0 16px;
  border-bottom: 1px solid var(--line);
  background: var(--bar);
}
.title-bar h1 {
  flex: 1;
  margin: 0;
  overflow: hidden;
  font-size: 16px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.title-bar > button {
  height: 100%;
  color: var(--link);
  font-size: 15px;
}
.faces {
  display: flex;
}
.faces span {
  width: 26px;
  margin-right: -6px;
  border: 2px solid var(--bar);
  border-radius: 50%;
  background: #6b7280;
  color: #fff;
  font-size: 12px;
  line-height: 26px;
  text-align: center;
}

.switches {
  width: 264px;
  padding: 4px 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--bar);
  color: inherit;
  box-shadow: 0 16px 48px #0005;
}
.switches label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
}
.switches label + label {
  border-top: 1px solid var(--line);
}
.switches select {
  width: 156px;
  height: 32px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--theirs);
  color: inherit;
  font: inherit;
  font-size: 14px;
}

.chat {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: end;
  min-height: 0;
  overflow: clip;
}
.transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}
.transcript ol {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 12px;
}
.transcript li {
  display: grid;
  gap: 2px;
}
.transcript small,
.aside {
  padding: 0 12px;
  color: var(--faint);
  font-size: 12px;
  text-align: center;
}
.transcript button {
  max-width: 78%;
  padding: 8px 13px;
  border-radius: 19px;
  background: var(--theirs);
  text-align: start;
  overflow-wrap: anywhere;
}
.transcript button:active {
  opacity: 0.6;
}
.transcript img {
  width: 192px;
  border-radius: 16px;
}
.theirs {
  justify-items: start;
}
.mine {
  justify-items: end;
}
.mine button,
.send {
  background: var(--mine);
  color: #fff;
}

.compose {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin: 0 12px 10px;
  padding: 3px;
  border: 1px solid var(--line);
  border-radius: 19px;
}
.compose:focus-within {
  border-color: var(--mine);
}
.compose input {
  flex: 1;
  width: 0;
  height: 30px;
  padding: 0 10px;
  outline: 0;
}
.send {
  width: 30px;
  height: 30px;
  border-radius: 50%;
  font-weight: 700;
}
.attachment {
  display: flex;
  align-items: start;
  width: 100%;
  margin: 4px;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--line);
}
.attachment img {
  height: min(180px, 20vh);
  border-radius: 12px;
}
.attachment button {
  width: 24px;
  height: 24px;
  margin: 4px 8px;
  border-radius: 50%;
  background: var(--theirs);
}

.drawer {
  display: flex;
  flex: none;
  flex-direction: column;
  height: min(330px, 100% - 45px);
  overflow: clip;
  border-radius: 16px 16px 0 0;
  background: var(--drawer);
  box-shadow: 0 -2px 10px #0002;
}
.grabber {
  flex: none;
  height: 24px;
}
.grabber::before {
  display: block;
  width: 36px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #94a3b888;
  content: '';
}
[data-drawer='expanded'] .drawer {
  flex: 1;
  height: 0;
}
[data-drawer='expanded'] .chat,
[data-drawer='away'] .drawer {
  display: none;
}

/* On a phone a covered screen keeps its size. Hidden by `display`, its list would measure every row as 0 high. */
.drawer [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone a field of several lines grows with its text. */
.drawer textarea {
  field-sizing: content;
}

.keys {
  position: absolute;
  inset: auto 0 0;
  z-index: 1;
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  padding: 10px 4px 12%;
  background: var(--line);
}
.keys div {
  display: flex;
  justify-content: center;
  gap: 1.4%;
}
.keys span {
  display: grid;
  place-items: center;
  width: 8.6%;
  border-radius: 6px;
  background: var(--bar);
  font-size: 20px;
}
.keys span::before {
  content: attr(data-key);
}
.keys span:only-child {
  width: 56%;
}

.alert {
  position: absolute;
  inset: 0;
  z-index: 2;
  display: grid;
  place-items: center;
  background: #0005;
}
.alert > div {
  width: 270px;
  border-radius: 14px;
  background: var(--bar);
  text-align: center;
}
.alert h2 {
  margin: 20px 16px 4px;
  font-size: 17px;
  font-weight: 600;
}
.alert p {
  margin: 0 16px 20px;
  font-size: 13px;
}
.alert button {
  width: 50%;
  height: 44px;
  border-top: 1px solid var(--line);
  color: var(--link);
}
.alert button + button {
  border-left: 1px solid var(--line);
  font-weight: 600;
}
