import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/buttons/Touchable';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { excerptOf, type Note } from '@/domain/journal/note';
import { space } from '@/theme/layout';

/** More than three lines hold. A screen reader would otherwise read the whole note in the list. */
const EXCERPT_LENGTH = 300;

export function NoteRow({ note }: { note: Note }): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Note', { note })} style={styles.row}>
      <Text variant="rowTitle">{format.date(note.date, 'long')}</Text>
      <Text numberOfLines={3}>{excerptOf(note, EXCERPT_LENGTH)}</Text>
      {note.tags.length > 0 && (
        <Inline gap="xs">
          {note.tags.map((tag) => (
            <Badge key={tag} tone="accent" label={t(`journal.tags.${tag}`)} />
          ))}
        </Inline>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.md } });
