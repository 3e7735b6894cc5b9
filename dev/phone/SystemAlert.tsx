import { useLive } from '../live.value';
import { shownAlert } from '../system.alert';

export function SystemAlert() {
  const alert = useLive(shownAlert);
  if (!alert) return null;
  return (
    // As on a phone, answering leaves the focus in the field that asked.
    <div className="alert" onMouseDown={(event) => event.preventDefault()}>
      <div role="alertdialog" aria-label={alert.title}>
        <h2>{alert.title}</h2>
        <p>{alert.message}</p>
        <button onClick={() => alert.answer(false)}>{alert.decline}</button>
        <button onClick={() => alert.answer(true)}>{alert.accept}</button>
      </div>
    </div>
  );
}
