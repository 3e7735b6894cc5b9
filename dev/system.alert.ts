import { liveValue } from './live.value';
import { flip, switches } from './switches';

interface SystemAlert {
  title: string;
  message: string;
  decline: string;
  accept: string;
}

export const shownAlert = liveValue<(SystemAlert & { answer(isAccepted: boolean): void }) | null>(
  null,
);

/** A question that the phone itself would ask, over the app. */
export function askAsSystem(alert: SystemAlert): Promise<boolean> {
  return new Promise((resolve) => {
    shownAlert.get()?.answer(false);
    shownAlert.set({
      ...alert,
      answer(isAccepted) {
        shownAlert.set(null);
        resolve(isAccepted);
      },
    });
  });
}

/** Asks once, as a phone does. The answer is kept in the address. */
export async function hasPermission(
  name: 'contacts' | 'photos',
  title: string,
  message: string,
): Promise<boolean> {
  if (!switches.get()[name]) {
    const isGranted = await askAsSystem({
      title,
      message,
      decline: 'Don’t Allow',
      accept: 'Allow',
    });
    flip(name, isGranted ? 'granted' : 'denied');
  }
  return switches.get()[name] === 'granted';
}
