import { aim } from './look';

const STEPS_BETWEEN_UPSETS = 12;
const HOSTS = ['', '', '', 'refuse', 'silent', 'unidentified', 'android', 'missing'];
const LEADS_ON = /^(Quote|Speaker|List|Save|Add \d+|Menu|Halls|New template|Restore)$/;

const lines = (n) => [
  ...Array(4).fill(`Line ${n}`),
  ` Two\nlines 👨‍👩‍👧‍👦 ${n} `,
  `"Cited ${n}" — Ana, Mar 5, 2024`,
  `"First ${n}" - Sam\n"Second ${n}" - Noor\n"Third ${n}"`,
  `القهوة ${n}`,
  'a'.repeat(501),
  '',
];
const names = (n) => ['Sam', 'sam', 'Jor', `Name ${n}`, `Name ${n}`, 'n'.repeat(61), ''];
const values = (n) => [`${n % 90}`, '-1', '1e9', '#0a84ff', 'line', '🔥', ''];

function wordsFor(field, n) {
  if (/^(Quote|List)$/.test(field)) return lines(n);
  return /Speaker|name/.test(field) ? names(n) : values(n);
}

/** Everything the walk can do. Each move resolves to its own description. */
export function createMoves(app, { pick, below }) {
  const { page } = app;
  const tries = new Map();
  let misses = 0;
  const switches = () => Object.fromEntries(new URL(page.url()).searchParams);

  /** Leans to what it has tried least, so that deep screens are reached, and to finishing work. */
  function chooseControl({ screen, controls }) {
    const keyOf = ({ name, isInRow }) => screen + (isInRow ? 'row' : name.replace(/\d+/g, ''));
    const triesOf = (control) => tries.get(keyOf(control)) ?? 0;
    const leadsOn = ({ name, value }) => LEADS_ON.test(name) && !value && screen !== 'Studio';
    const weightOf = (control) =>
      Math.ceil((leadsOn(control) ? 8000 : 1000) / (1 + triesOf(control)));
    let ticket = below(controls.reduce((sum, each) => sum + weightOf(each), 0));
    const control = controls.find((each) => (ticket -= weightOf(each)) < 0);
    tries.set(keyOf(control), triesOf(control) + 1);
    return control;
  }

  async function drag({ x, y }, across, down) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + across, y + down, { steps: 4 });
    await page.mouse.up();
  }

  async function operate(seen, step) {
    const control = chooseControl(seen);
    const { role, name, isInRow, isOfHost } = control;
    const point = await page.evaluate(aim, seen.controls.indexOf(control));
    if (!isOfHost) misses = point ? 0 : misses + 1;
    if (misses > 10) throw new Error(`Nothing can be tapped in ${seen.screen}`);
    if (!point) return `miss ${name}`;

    if (role === 'textbox') {
      const words = pick(wordsFor(name, step));
      await page.mouse.click(point.x, point.y);
      await page.keyboard.press('ControlOrMeta+A');
      await (words ? page.keyboard.insertText(words) : page.keyboard.press('Delete'));
      return `type ${JSON.stringify(words.slice(0, 40))} in ${name}`;
    }
    const isSwipe = isInRow && below(4) === 0;
    if (isSwipe || role === 'slider' || role === 'img') {
      await (isSwipe ? drag(point, -120, 0) : drag(point, below(161) - 80, below(161) - 80));
      return `drag ${name}`;
    }
    if (name === 'Paste') await app.copy(pick(lines(step)));
    const clickCount = below(5) === 0 && !isOfHost ? 2 : 1;
    await page.mouse.click(point.x, point.y, { clickCount, delay: clickCount === 2 ? 40 : 0 });
    return `${clickCount === 2 ? 'double tap' : 'tap'} ${name}`;
  }

  async function flip(name, value) {
    await page.locator(`select[name=${name}]`).selectOption(value, { force: true });
    return `set ${name}=${value}`;
  }

  async function restart() {
    await page.reload();
    await app.drawer.waitFor();
    return 'reload';
  }

  async function share() {
    await page.locator('.transcript button').nth(below(4)).dispatchEvent('click');
    return 'share a message';
  }

  const toggle = (name, usual, other) => flip(name, switches()[name] === other ? usual : other);
  // Taken in turn, so that even a short walk meets each.
  const upsets = [
    () => toggle('chat', 'brunch', 'family'),
    () => flip('storage', 'fail-write'),
    () => flip(pick(['contacts', 'photos']), pick(['', 'granted', 'denied'])),
    () => flip('members', pick(['', 'joined'])),
    restart,
    () => flip('storage', 'fail-read'),
    () => flip('host', pick(HOSTS)),
  ];

  return function move(seen, step) {
    const { storage, host } = switches();
    const chance = (percent) => below(100) < percent;
    if (seen.isAway || (host === 'android' && chance(4))) return share();
    if (step % STEPS_BETWEEN_UPSETS === 0)
      return upsets[(step / STEPS_BETWEEN_UPSETS - 1) % upsets.length]();
    if (storage && chance(15)) return flip('storage', '');
    if (storage && chance(10)) return restart();
    return operate(seen, step);
  };
}
