import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import type { AiJob } from '@/domain/ai/jobs';
import { failureOf, type AiFailure } from '@/domain/ai/state';
import { useServices } from '@/hooks/useServices';
import { runJob } from '@/workflows/ai/jobs/runJob';

/** A job on its way. Its text is kept outside React, so that only the row that shows it redraws. */
export interface RunningJob {
  job: AiJob;
  controller: AbortController;
  text(): string;
  setText(text: string): void;
  onText(listener: () => void): () => void;
}

export interface JobRunner {
  running: RunningJob | undefined;
  failure: AiFailure | null;
  /** The job that failed, still as the user approved it. */
  failedJob: AiJob | null;
  run(job: AiJob): void;
}

export interface JobEvents {
  onDone?: (job: AiJob) => void;
  onFailed?: (job: AiJob) => void;
}

function toRunning(job: AiJob): RunningJob {
  const listeners = new Set<() => void>();
  let soFar = '';
  return {
    job,
    controller: new AbortController(),
    text: () => soFar,
    setText(text) {
      soFar = text;
      listeners.forEach((listener) => listener());
    },
    onText(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Runs one job at a time. A job outlives its screen, which finds it again by `key` on returning. */
export function useAiJob(key: string, { onDone, onFailed }: JobEvents): JobRunner {
  const services = useServices();
  const client = useQueryClient();
  const mutationKey = ['aiJob', key];
  const { mutate, error, variables } = useMutation({
    mutationKey,
    networkMode: 'always',
    gcTime: 0,
    async mutationFn({ job, controller, setText }: RunningJob) {
      await runJob(services, job, { signal: controller.signal, onText: setText });
      // The live text stays up until the screens have loaded the saved one.
      await client.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    },
  });
  const [running] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as RunningJob,
  });

  const failure = error && failureOf(error);
  return {
    running,
    failure,
    failedJob: failure && failure !== 'cancelled' ? (variables?.job ?? null) : null,
    run(job) {
      if (client.isMutating({ mutationKey })) return;
      mutate(toRunning(job), { onSuccess: () => onDone?.(job), onError: () => onFailed?.(job) });
    },
  };
}
