import { useState } from "react";

/**
 * Keeps input that its expression does not fully record, such as an unfinished rule. The draft lapses
 * when `source` changes from outside, as on undo.
 */
export function useDraft<Draft>(
  source: string | undefined,
): [draft: Draft | undefined, setDraft: (draft: Draft, source: string | undefined) => void] {
  const [state, setState] = useState<{ draft: Draft; source: string | undefined }>();
  return [
    state && state.source === source ? state.draft : undefined,
    (draft, nextSource) => setState({ draft, source: nextSource }),
  ];
}
