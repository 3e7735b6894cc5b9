import { isDeepStrictEqual } from 'node:util';

const WAY_ON = /^(Back|Cancel|Close|Keep editing|Keep mine|Menu|Save quote|Retry)$/;
const MERGE = /(^|› )(Bring over|Restore)$/;
const MOVE = /^(Move to ›|New hall › Create)/;

const onOneLine = (text) => text.replaceAll('\n', ' ');
const wording = ({ text, speakerName, saidOn }) => [text, speakerName, saidOn].join();
const isIn = (hall) => (quote) => hall === null || quote.hall === hall;
const same = (quote) => (other) => other.id === quote.id && other.hall === quote.hall;

/** What is wrong with the screen: a crash, a dead end, or anything shown that its hall does not hold. */
export function* faultsOnScreen({ text, controls, isAway, isAsked, shownQuotes, quotes, hall }) {
  if (text.includes('Something went wrong')) yield 'The app crashed';
  if (!isAway && !isAsked && !controls.some(({ name }) => WAY_ON.test(name))) yield 'A dead end';

  const held = quotes.filter(isIn(hall));
  for (const shown of shownQuotes) {
    const isShown = (quote) =>
      onOneLine(shown.text).includes(onOneLine(quote.text)) &&
      shown.text.includes(quote.speakerName) &&
      isDeepStrictEqual(new Set(quote.emoji), new Set(shown.reactions.match(/[😂🔥💯👏😮]/gu)));
    if (!held.some(isShown)) yield `Shown, but not stored in this hall: ${shown.text}`;
  }
  const count = controls.find(({ name }) => name.startsWith('See all'))?.name;
  if (hall && count && count !== `See all ${held.length}`)
    yield `${count}, of ${held.length} stored`;
}

/** Every change that none of `taps` asked for. */
export function* unaskedChanges(before, after, taps) {
  const asked = (...patterns) => taps.some(({ name }) => patterns.some((each) => each.test(name)));

  if (after.chatId !== before.chatId && after.hall !== after.chatId)
    yield "The last chat's hall stayed open";
  for (const quote of before.quotes) {
    const kept = after.quotes.find(same(quote));
    const hasMoved = asked(MOVE) && after.quotes.some(({ id }) => id === quote.id);
    if (!kept && !hasMoved && !asked(/^Delete .*\? › Delete$/s)) yield `Lost: ${quote.text}`;
    if (kept && wording(kept) !== wording(quote) && !asked(/^Save$/, MERGE, MOVE))
      yield `Reworded: ${quote.text}`;
    if (kept && `${kept.emoji}` !== `${quote.emoji}` && !asked(/^\p{Emoji} \d$/u, MERGE, MOVE))
      yield `Reactions changed: ${quote.text}`;
  }
  for (const quote of after.quotes.filter((each) => !before.quotes.some(same(each)))) {
    const isAddedHere = asked(/^(Save|Add \d+)$/, MERGE) && isIn(before.hall)(quote);
    if (!isAddedHere && !asked(/^Restore$/, MOVE)) yield `Appeared in ${quote.hall}: ${quote.text}`;
  }
  for (const template of before.templates) {
    const kept = after.templates.find(({ id }) => id === template.id);
    const wish = kept ? /template › (Save|Rename)$|^Restore$/ : /^Delete .*\? › Delete$/s;
    if (!isDeepStrictEqual(kept, template) && !asked(wish))
      yield `Lost or changed: ${template.name}`;
  }
}

/** A form that closes on Save has told the user that its quote or template is stored. */
export function* brokenPromises(before, after, { name, form }) {
  if (after.dialog || after.title === before.title) return;
  if (name === 'Save' && form.Quote) {
    const isSaved = ({ text, speakerName }) => text === form.Quote && speakerName === form.Speaker;
    if (!after.quotes.filter(isIn(before.hall)).some(isSaved)) yield `Never stored: ${form.Quote}`;
  }
  if (name === 'Save template › Save' && after.title !== 'Studio') {
    const typed = form['Template name'];
    if (!after.templates.some((template) => template.name === typed))
      yield `Never stored: ${typed}`;
  }
}
