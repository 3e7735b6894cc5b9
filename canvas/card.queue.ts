import { createTaskQueue } from '@/storage/task.queue';

/** Cards are drawn one at a time, in the order asked for, so two photos are never decoded at once. */
export const takeTurn = createTaskQueue();

/** Drawing holds the thread, so touches, scrolling and a busy button go first. */
export const giveWay = () => new Promise((resolve) => setTimeout(resolve));
