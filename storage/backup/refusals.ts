import { Refusal } from '@/rules/failure';

const CAUSES = {
  foreign: "This file isn't a Quipsake backup.",
  cutOff: 'This file is damaged: its end is missing. It may not have finished copying.',
  damaged: 'This backup is damaged: part of it is missing or has changed.',
  repacked: "This zip has a password, or is packed in a way Quipsake can't open.",
  several: 'This zip holds more than one backup. Zip each on its own.',
  newer: 'This backup was made by a newer Quipsake. Update the app to restore it.',
};

export const unusable = (cause: keyof typeof CAUSES) => new Refusal(CAUSES[cause]);

/** Takes the limit in words, or null when none is passed. */
export function refusePast(limit: string | null): void {
  if (limit) throw new Refusal(`This backup would pass a limit. ${limit}.`);
}
