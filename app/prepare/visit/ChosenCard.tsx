import { useState, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Dialog } from '@/components/dialogs/Dialog';
import { useWording } from '@/components/wording';
import type { Chosen } from '@/workflows/prepare/visit';
import { LabChoices, MedicationChoices, NoteChoices } from './Choices';

const KINDS = [
  { name: 'notes', icon: 'book', Choices: NoteChoices },
  { name: 'labs', icon: 'flask', Choices: LabChoices },
  { name: 'medications', icon: 'medkit', Choices: MedicationChoices },
] as const;

interface Props {
  chosen: Chosen;
  onChange: (chosen: Chosen) => void;
}

/** What goes into a Visit Prep. Each row opens its list to tick. */
export function ChosenCard({ chosen, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState<(typeof KINDS)[number] | null>(null);
  const close = (): void => setOpen(null);

  return (
    <Card label={t('prepare.choose.title')} icon="checkbox" info={t('prepare.choose.info')}>
      <Rows>
        {KINDS.map((kind) => (
          <Row
            key={kind.name}
            icon={kind.icon}
            title={t(`prepare.choose.${kind.name}`)}
            subtitle={t('prepare.choose.count', { count: chosen[kind.name].length })}
            onPress={() => setOpen(kind)}
          />
        ))}
      </Rows>
      {open && (
        <Dialog
          title={t(`prepare.choose.${open.name}`)}
          onClose={close}
          footer={<PrimaryButton label={t('common.done')} onPress={close} />}
        >
          <open.Choices
            ids={chosen[open.name]}
            onChange={(ids) => onChange({ ...chosen, [open.name]: ids })}
          />
        </Dialog>
      )}
    </Card>
  );
}
