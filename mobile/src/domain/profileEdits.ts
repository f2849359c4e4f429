import type { Profile } from '@/api/generated/schema';

import type { Edit } from './edits';

function applyEdit(profile: Profile, edit: Edit): Profile {
  if (edit.type !== 'profile') return profile;
  const editedProfile = { ...profile, ...edit.changes };
  return edit.changes.role === 'veteran' ? { ...editedProfile, isVeteran: true } : editedProfile;
}

export function applyProfileEdits(profile: Profile, edits: readonly Edit[]): Profile {
  return edits.reduce(applyEdit, profile);
}
