import type { Suggestion } from '@/services/cloudBackend';

/** What the in-memory cloud and the local model server answer for every expense. */
export const SAMPLE_SUGGESTION: Suggestion = {
  categoryId: 'education',
  reason: 'Courses and memberships that keep up your skills are deductible.',
};
