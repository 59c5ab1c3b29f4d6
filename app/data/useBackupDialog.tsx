import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { recoveryCode } from '@/workflows/backup/makeBackup';
import { BackupDialog } from './BackupDialog';

export function useBackupDialog(): { open: () => void; dialog: ReactNode } {
  const services = useServices();
  const [code, setCode] = useState<string | null>(null);
  const open = useAction(async () => setCode(await recoveryCode(services)));
  return {
    open: open.run,
    dialog: code !== null && <BackupDialog code={code} onClose={() => setCode(null)} />,
  };
}
