import type { ReactElement } from 'react';

import { describeFailureCode, NEEDS_CONNECTION } from '@/features/analyze/failures';
import { describeJob } from '@/features/analyze/JobProgress';

import { ActionRow } from '../ActionRow';
import type { Result } from '../useResult';

const OBSTACLES = { offline: NEEDS_CONNECTION, noAudio: 'Its audio is not on this device' };

/** Offers today's analyzer for a result from an older one, and shows how that goes. */
export function AnalyzeAgain({ again }: Pick<Result, 'again'>): ReactElement {
  const { obstacle, job, failure, start } = again;
  if (job) {
    return (
      <ActionRow
        fact="Analyzing again"
        detail={describeJob(job)}
        action="Cancel"
        onPress={job.cancel}
      />
    );
  }
  const problem = obstacle ? OBSTACLES[obstacle] : failure && describeFailureCode(failure).headline;
  return (
    <ActionRow
      fact="From an older analyzer"
      detail={problem ?? 'Your edits will stay'}
      action="Analyze again"
      disabled={obstacle !== null}
      onPress={start}
    />
  );
}
