import type { JobStatus } from '@/domain/surfaces/job';

interface RecordedJob {
  statuses: JobStatus[];
  state: 'showing' | 'finished' | 'dismissed';
}

export function createFakeJobActivity() {
  const jobs: RecordedJob[] = [];
  return {
    jobs,
    async show(first: JobStatus) {
      const job: RecordedJob = { statuses: [first], state: 'showing' };
      jobs.push(job);
      return {
        update: async (status: JobStatus) => void job.statuses.push(status),
        async finish(status: JobStatus) {
          job.statuses.push(status);
          job.state = 'finished';
        },
        async dismiss() {
          job.state = 'dismissed';
        },
      };
    },
    async dismissAll() {
      for (const job of jobs) job.state = 'dismissed';
    },
  };
}
