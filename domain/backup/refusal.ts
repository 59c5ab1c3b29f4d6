export type BackupRefusal = 'notABackup' | 'wrongCode' | 'damaged' | 'newerFormat';

export class BackupError extends Error {
  constructor(readonly reason: BackupRefusal) {
    super(reason);
  }
}
