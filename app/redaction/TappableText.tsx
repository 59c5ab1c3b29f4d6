import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { chunk } from '@/domain/collections';
import type { Draft } from '@/domain/redaction/draft';
import { piecesOf, type Piece } from '@/domain/redaction/pieces';
import { tint, translucent } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

/** Each word is a view of its own, so that a screen reader can reach it. Pages keep that quick. */
const WORDS_A_PAGE = 300;

interface Props {
  draft: Draft;
  onToggle: (piece: Piece) => void;
}

export function TappableText({ draft, onToggle }: Props): ReactNode {
  const [wantedPage, setPage] = useState(0);
  const pieces = piecesOf(draft);
  const pages = chunk(pieces, WORDS_A_PAGE);
  const page = Math.min(wantedPage, pages.length - 1);
  if (pieces.length === 0) return <Text variant="row">{draft.source}</Text>;
  return (
    <View>
      {pages.length > 1 && <Pager page={page} count={pages.length} onChange={setPage} />}
      <View style={styles.lines}>
        {pages[page]?.map((piece) => (
          <Word key={piece.start} piece={piece} onToggle={onToggle} />
        ))}
      </View>
    </View>
  );
}

function Word({ piece, onToggle }: { piece: Piece } & Pick<Props, 'onToggle'>): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { opening, text, gap, mark } = piece;
  const hidden = mark?.hidden ?? false;
  // Unlike padding, a space grows with the text size. Only a no-break one counts at a text's end.
  const closing = gap.replace(/\s+/g, '\u00a0');
  const highlight = {
    backgroundColor: tint(colors.outside),
    borderColor: translucent(colors.outside, 0.35),
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(hidden ? 'redaction.restore' : 'redaction.hide', { words: text })}
        onPress={() => {
          playHaptic('select');
          onToggle(piece);
        }}
        style={({ pressed }) => [styles.word, pressed && styles.pressed]}
      >
        {opening ? <Text variant="row">{opening}</Text> : null}
        <Text
          variant={hidden ? 'rowTitle' : 'row'}
          tone={hidden ? 'outside' : 'text'}
          style={[styles.text, hidden && [styles.hidden, highlight]]}
        >
          {text}
        </Text>
        {closing ? <Text variant="row">{closing}</Text> : null}
      </Pressable>
      {gap.includes('\n') && <View style={styles.lineBreak} />}
    </>
  );
}

interface PagerProps {
  page: number;
  count: number;
  onChange: (page: number) => void;
}

function Pager({ page, count, onChange }: PagerProps): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.pager}>
      <Button
        label={t('redaction.previousPart')}
        icon="chevron-back"
        iconOnly
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
      <Text variant="strong" aria-live="polite">
        {t('redaction.part', { part: page + 1, total: count })}
      </Text>
      <Button
        label={t('redaction.nextPart')}
        icon="chevron-forward"
        iconOnly
        disabled={page === count - 1}
        onPress={() => onChange(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  lineBreak: { width: '100%' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', minHeight: 32 },
  pressed: { opacity: 0.5 },
  text: { flexShrink: 1 },
  hidden: { paddingHorizontal: 3, borderWidth: 1, borderRadius: 5 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
