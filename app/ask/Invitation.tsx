import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/buttons/Pill';
import { EmptyState } from '@/components/states/EmptyState';
import { useWording } from '@/components/wording';

const SUGGESTIONS = [
  { topic: 'recovery', icon: 'pulse' },
  { topic: 'sleep', icon: 'moon' },
  { topic: 'changes', icon: 'trending-up' },
  { topic: 'labs', icon: 'flask' },
] as const;

/** What Ask is for. With `onChoose`, also some questions to start from. */
export function Invitation({ onChoose }: { onChoose?: (question: string) => void }): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState icon="chatbubbles" title={t('ask.emptyTitle')} line={t('ask.emptyLine')}>
      {onChoose && (
        <View style={styles.suggestions}>
          {SUGGESTIONS.map(({ topic, icon }) => {
            const question = t(`ask.suggestions.${topic}`);
            return (
              <Pill key={topic} icon={icon} label={question} onPress={() => onChoose(question)} />
            );
          })}
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ suggestions: { alignItems: 'center' } });
