import {
  MAX_LISTED_JOB_COUNT,
  listFailedJobsContract,
  retryJobContract,
} from '@arzi/domain';
import { capitalize, lowerCase } from 'es-toolkit';
import useSWR from 'swr';
import { useServices, useWorkspace } from '../app/contexts';
import { Button } from '../components/Button';
import { formatInstant } from '../components/format';
import { Page } from '../components/Page';
import { EmptyState, ErrorNotice, Resource } from '../components/states';
import { Table } from '../components/Table';
import { showToast } from '../components/Toast';
import { useAction } from '../components/useAction';

export function FailedJobsPage() {
  const { call } = useServices();
  const { tenant } = useWorkspace();
  const failedJobs = useSWR('failedJobs', () =>
    call(listFailedJobsContract, {}),
  );
  const retryJob = useAction(async (jobId: string) => {
    await call(retryJobContract, { jobId });
    await failedJobs.mutate();
    showToast('The job will run again within a minute');
  });

  return (
    <Page
      title="Failed jobs"
      description={`Messages, documents and calls that still failed after automatic retries. The newest ${MAX_LISTED_JOB_COUNT} are shown.`}
    >
      <ErrorNotice error={retryJob.error} />
      <Resource resource={failedJobs}>
        {({ jobs }) =>
          jobs.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing has failed"
              text="A job that keeps failing appears here, so that you can retry it."
            />
          ) : (
            <Table
              items={jobs}
              getKey={job => job.id}
              columns={{
                Job: job => <strong>{capitalize(lowerCase(job.type))}</strong>,
                Created: job => formatInstant(job.createdAt, tenant),
                Attempts: job => job.attempts,
                'Last error': job => <code>{job.lastError}</code>,
              }}
              renderActions={job => (
                <Button
                  icon="refresh"
                  isBusy={retryJob.isPending}
                  onClick={() => retryJob.run(job.id)}
                >
                  Retry
                </Button>
              )}
            />
          )
        }
      </Resource>
    </Page>
  );
}
