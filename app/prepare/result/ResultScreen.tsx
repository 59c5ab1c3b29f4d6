import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiTag } from '@/components/AiTag';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/buttons/Button';
import { DeleteButton } from '@/components/buttons/DeleteButton';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { Inline } from '@/components/Stack';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { findPrepDoc } from '@/db/prepDocs';
import { prepDocs } from '@/db/schema/prepare';
import type { PrepDoc } from '@/domain/prepare/types';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { describeWhen, KIND_ICONS } from '../kinds';
import { EditResultDialog } from './EditResultDialog';
import { InputCards } from './InputCards';

function SummaryCard({ doc }: { doc: PrepDoc }): ReactNode {
  const { t } = useWording();
  return (
    <Card lead label={t('prepare.result.summary')} icon={KIND_ICONS[doc.kind]}>
      {doc.subject !== '' && <Text variant="headline">{doc.subject}</Text>}
      {doc.output !== '' && (
        <Text variant="voice" selectable>
          {doc.output}
        </Text>
      )}
      {doc.aiGenerated ? (
        <AiTag />
      ) : (
        <Inline>
          <Badge label={t('prepare.result.byPhone')} icon="phone-portrait-outline" />
        </Inline>
      )}
    </Card>
  );
}

function QuestionsCard({ questions, aiGenerated }: PrepDoc): ReactNode {
  const { t } = useWording();
  return (
    <Card label={t('prepare.result.questions')} icon="help-circle">
      {questions.length === 0 && <Text>{t('prepare.result.noQuestions')}</Text>}
      {questions.map((question, index) => (
        <View key={index} style={styles.question}>
          <Text variant="figure" tone="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="voice" tone="text" selectable style={styles.words}>
            {question}
          </Text>
        </View>
      ))}
      {aiGenerated && questions.length > 0 && <AiTag />}
    </Card>
  );
}

export function ResultScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const wording = useWording();
  const { t } = wording;
  const { db } = useServices();
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const doc = useStored({
    key: ['prepDoc', id],
    tables: [prepDocs],
    load: () => findPrepDoc(db, id),
  });

  const deleteRecord = useDeleteRecord();

  async function remove(): Promise<void> {
    if (await deleteRecord({ kind: 'prepDoc', id })) navigation.goBack();
  }

  if (!doc)
    return (
      <Screen title={t('common.tabs.Prepare')}>
        <Loading />
      </Screen>
    );
  return (
    <Screen
      title={t(`prepare.kinds.${doc.kind}`)}
      subtitle={describeWhen(doc, wording)}
      actions={
        <>
          <Button
            label={t('common.edit')}
            icon="pencil"
            iconOnly
            onPress={() => setEditing(true)}
          />
          <DeleteButton onPress={remove} />
        </>
      }
      footer={
        <>
          <PrimaryButton
            label={t('prepare.result.handout')}
            onPress={() => navigation.navigate('Handout', { prepDocId: id })}
          />
          <Disclaimer />
        </>
      }
    >
      <SummaryCard doc={doc} />
      <QuestionsCard {...doc} />
      <InputCards doc={doc} />
      {editing && <EditResultDialog doc={doc} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  number: { minWidth: 18 },
  words: { flex: 1 },
});
