import { useLive } from '../live.value';
import { flip, switches, SWITCHES, type SwitchName } from '../switches';

function Switch({ name }: { name: SwitchName }) {
  const value = useLive(switches)[name] ?? '';
  const { label, options } = SWITCHES[name];
  // The address may hold a value that the menu does not offer.
  const offered = value ? { [value]: value, ...options } : options;
  return (
    <label>
      {label}
      <select name={name} value={value} onChange={({ target }) => flip(name, target.value)}>
        {Object.entries(offered).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SwitchMenu() {
  return (
    <>
      <button popoverTarget="switches">Switches</button>
      <div id="switches" className="switches" popover="auto">
        {(Object.keys(SWITCHES) as SwitchName[]).map((name) => (
          <Switch key={name} name={name} />
        ))}
      </div>
    </>
  );
}
