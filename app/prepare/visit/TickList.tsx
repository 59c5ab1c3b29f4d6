import type { ReactNode } from 'react';
import { Rows } from '@/components/cards/Rows';
import { CheckRow } from '@/components/fields/CheckRow';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';

export interface Ticks {
  ids: string[];
  onChange: (ids: string[]) => void;
}

interface Props extends Ticks {
  /** Undefined while they load. */
  options: { id: string; title: string; subtitle: string; right?: ReactNode }[] | undefined;
  whenEmpty: string;
}

export function TickList({ options, whenEmpty, ids, onChange }: Props): ReactNode {
  const { t } = useWording();
  if (!options) return <Loading />;
  if (options.length === 0) return <Notice text={whenEmpty} />;

  return (
    <Rows>
      <CheckRow
        title={t('prepare.choose.all')}
        checked={options.every(({ id }) => ids.includes(id))}
        onChange={(ticked) => onChange(ticked ? options.map(({ id }) => id) : [])}
      />
      {options.map(({ id, ...row }) => (
        <CheckRow
          key={id}
          {...row}
          checked={ids.includes(id)}
          onChange={(ticked) =>
            onChange(ticked ? [...ids, id] : ids.filter((other) => other !== id))
          }
        />
      ))}
    </Rows>
  );
}
