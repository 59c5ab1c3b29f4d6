import { useState } from 'react';
import { useWording } from '@/components/wording';
import { editDraft, outputOf, type Draft } from '@/domain/redaction/draft';
import { togglePiece, type Piece } from '@/domain/redaction/pieces';
import { placeholderFor } from './placeholder';
import { useCheck } from './useCheck';

type Edits = 'none' | 'unchecked' | 'clean' | 'hidMore';

interface Review {
  /** Undefined until the first check is done. */
  drafts: Draft[] | undefined;
  edited: boolean;
  /** The last edit brought in something that has now been hidden. */
  hidMore: boolean;
  toggle: (draft: Draft, piece: Piece) => void;
  edit: (index: number, text: string) => void;
  checkEdits: () => 'clean' | 'hidMore';
}

/** The texts of one request, as the user taps and edits them. */
export function useDrafts(sources: string[]): Review {
  const { t } = useWording();
  const check = useCheck();
  const [drafts, setDrafts] = useState<Draft[] | undefined>(sources.length > 0 ? undefined : []);
  const [edits, setEdits] = useState<Edits>('none');

  if (check && !drafts) setDrafts(check(sources.map((source) => ({ source, marks: [] }))));

  return {
    drafts,
    edited: edits !== 'none',
    hidMore: edits === 'hidMore',
    toggle(draft, piece) {
      const placeholder = placeholderFor({ kind: 'word' }, 1, t);
      setDrafts(drafts && togglePiece(drafts, draft, piece, placeholder));
    },
    edit(index, text) {
      setDrafts((all) => all?.map((draft, at) => (at === index ? editDraft(draft, text) : draft)));
      setEdits('unchecked');
    },
    // Not on each keystroke: that would replace a name while it is still being typed.
    checkEdits() {
      if (edits !== 'unchecked' || !check || !drafts) return 'clean';
      const checked = check(drafts);
      const same = checked.map(outputOf).join() === drafts.map(outputOf).join();
      const result = same ? 'clean' : 'hidMore';
      setDrafts(checked);
      setEdits(result);
      return result;
    },
  };
}
