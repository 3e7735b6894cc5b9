const ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '];

/** Only the look and the height of a keyboard: type on the real one. */
export function Keys({ height }: { height: number }) {
  return (
    <div
      className="keys"
      style={{ height }}
      aria-hidden
      onMouseDown={(event) => event.preventDefault()}
    >
      {ROWS.map((row) => (
        <div key={row}>
          {[...row].map((key) => (
            <span key={key} data-key={key} />
          ))}
        </div>
      ))}
    </div>
  );
}
