// These run in the page, so each stands alone.

/** What a person sees and can reach, and what storage holds at that moment. */
export function look() {
  const isReachable = (node) =>
    node.checkVisibility() && !node.closest('[inert], [aria-hidden=true]');
  const all = (selector, root = document) =>
    [...root.querySelectorAll(selector)].filter(isReachable);
  const nameOf = (node) => node?.ariaLabel ?? node?.innerText.replace(/\p{Co}/gu, '').trim();
  const front = all('[role=alertdialog]')[0] ?? document.querySelector('main');

  window.controls = all(
    'button, input, textarea, [role=radio], [role=checkbox], [role=slider], [role=img]:has(canvas)',
    front,
  ).filter((node) => !node.disabled && node.ariaDisabled !== 'true');

  const quotes = [];
  const templates = [];
  for (const [key, value] of Object.entries(localStorage)) {
    const [kind, hall, part] = key.split('/').map(decodeURIComponent);
    if (kind === 'template') templates.push(JSON.parse(value));
    if (part !== 'page') continue;
    for (const { id, text, speakerName, saidOn, reactions } of JSON.parse(value).quotes) {
      quotes.push({ hall, id, text, speakerName, saidOn, emoji: reactions.map(([each]) => each) });
    }
  }

  const withReactions = all('[aria-label^=😂]')
    .map((pill) => pill.closest('[role=article]') ?? pill.closest(':has([role=heading])'))
    .map((quote) => ({
      text: quote.textContent,
      reactions: all('[aria-pressed=true]', quote).map(nameOf).join(),
    }));
  const isCompact = all('[aria-label="Expand drawer"]').length > 0;
  const podium = window.controls
    .filter((node) => isCompact && /^\d/.test(nameOf(node)))
    .map(({ textContent }) => ({ text: textContent, reactions: textContent }));

  const { chat, members, host } = Object.fromEntries(new URLSearchParams(location.search));
  const isIdentified = !['unidentified', 'android', 'missing'].includes(host);
  const chatId = isIdentified ? (chat ?? 'brunch') + (members ? '+Riley' : '') : null;

  return {
    quotes,
    templates,
    chatId,
    /** Null in any hall but the chat's own. */
    hall: document.querySelector('[aria-label^="Back to this chat"]') ? null : chatId,
    isAway: !front.checkVisibility(),
    isAsked: front.role === 'alertdialog',
    isBusy:
      document.querySelector('[aria-busy=true]:not([aria-label=Send]), [role=progressbar]') !==
      null,
    isCompact,
    dialog: nameOf(all('[role=alertdialog], [role=dialog]').at(-1)),
    title: nameOf(all('main [role=heading]')[0]),
    text: front.innerText,
    taps: window.taps.splice(0),
    controls: window.controls.map((node) => ({
      role: node.role ?? (node.tagName === 'BUTTON' ? 'button' : 'textbox'),
      name: nameOf(node),
      value: node.value,
      isOfHost: node.matches('.grabber, [role=alertdialog] *'),
      isInRow: node.closest('[role=article]') !== null,
    })),
    shownQuotes: [...withReactions, ...podium],
  };
}

/** Scrolls to a control of the last look, and gives its middle once it is still. Null if it stays covered. */
export async function aim(index) {
  const control = window.controls[index];
  for (const end = performance.now() + 600; performance.now() < end;) {
    control.scrollIntoView({ block: 'nearest', inline: 'nearest', container: 'nearest' });
    const earlier = control.getBoundingClientRect();
    await new Promise(requestAnimationFrame);
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const isStill = left === earlier.left && top === earlier.top;
    if (isStill && control.contains(document.elementFromPoint(x, y))) return { x, y };
  }
  return null;
}

/** Notes what each tap really landed on, but for the second half of a double tap. */
export function noteTaps() {
  const nameOf = (node) => node?.ariaLabel ?? node?.innerText.replace(/\p{Co}/gu, '').trim();
  window.taps = [];
  let lastTap = 0;
  let isSecondHalf = false;
  const begin = ({ detail }) => (isSecondHalf = detail > 1 && performance.now() - lastTap < 300);
  function note({ target }) {
    const control = target.closest('button, [role=radio]');
    if (!control || isSecondHalf) return;
    const path = [target.closest('[role=dialog]'), control].filter(Boolean);
    lastTap = performance.now();
    const fields = [...document.querySelectorAll('input, textarea')];
    const form = Object.fromEntries(
      fields.map(({ ariaLabel, value }) => [ariaLabel, value.trim()]),
    );
    window.taps.push({ name: path.map(nameOf).join(' › '), form });
  }
  addEventListener('mousedown', begin, { capture: true });
  addEventListener('click', note, { capture: true });
}
