import type { StorageProblem } from '../../lib/stores/feedbackStore';

const SUBJECTS: Record<StorageProblem['storeName'], string> = {
  device: 'This phone’s details',
  profiles: 'Saved scoreboards',
  settings: 'Settings',
  shortcuts: 'Shortcuts',
  sequences: 'Timers',
  snapshots: 'Match backups',
  log: 'Diagnostics',
  tokens: 'Pairing details',
};

const MESSAGES: Record<StorageProblem['fault'], string> = {
  corrupt: 'The stored copy is damaged. It is kept on the phone, untouched.',
  newerVersion:
    'They are from a newer version of Touchline, and are kept until you update the app.',
  readFailed: 'Restart Touchline to try again. Until then, changes to them are not saved.',
  writeFailed: 'They work until you close Touchline. Free some storage on the phone.',
};

export function describeStorageProblem({ storeName, fault }: StorageProblem) {
  const outcome = fault === 'writeFailed' ? 'could not be saved' : 'could not be read';
  return { title: `${SUBJECTS[storeName]} ${outcome}`, message: MESSAGES[fault] };
}
