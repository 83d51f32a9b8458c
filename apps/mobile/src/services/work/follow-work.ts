import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';
import { type TimedWork, workQuery } from '@/api/work';
import { announce } from '@/lib/announce';
import { i18n } from '@/lib/i18n';
import { type Stop, stopAll } from '@/lib/listeners';
import { runWhile } from '@/services/while-signed-in';
import { keepOnlyStepsOf, unsentJobSteps } from '@/services/work/job-steps';
import { holdJob } from '@/stores/held-job';

function followAsTechnician(): Stop {
  let seen: TimedWork | undefined;

  function follow(work: TimedWork) {
    const { offer, job } = work;
    if (offer && offer.id !== seen?.offer?.id && offer.expiresAt > Date.now()) {
      const category = i18n.t(`categories:${offer.category}`);
      announce(i18n.t('technician:offer.spoken', { category, seconds: offer.secondsLeft }));
    }
    if (job) holdJob(job);
    keepOnlyStepsOf(job?.id);
    seen = work;
  }

  return stopAll(
    unsentJobSteps.start(),
    new QueryObserver(queryClient, workQuery).subscribe(({ data }) => {
      if (data && data !== seen) follow(data);
    }),
  );
}

/** Whichever screen is open: speaks a new offer, sends status taps, and notices a job ending. */
export const followWork = () => runWhile((user) => user.role === 'technician', followAsTechnician);
