/** Choosing summaries takes the catalogue and the word lists, which Today must not wait for. */
export function loadProposals(): Promise<typeof import('@/workflows/ai/proposals')> {
  return import('@/workflows/ai/proposals');
}
