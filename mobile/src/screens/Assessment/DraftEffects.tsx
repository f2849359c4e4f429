import { useConvictionTextErasure } from '@/api/drafts/useConvictionTextErasure';

import { useAssessmentResume } from './useAssessmentResume';

/** Mounted for the whole session, whichever screen is open. */
export function DraftEffects(): null {
  useAssessmentResume();
  useConvictionTextErasure();
  return null;
}
