import type { TimedRequest } from '@/api/requests';
import { JobMap } from '@/components/map/job-map';
import { useSighting } from '@/hooks/use-sighting';

export function LiveMap({ request }: { request: TimedRequest }) {
  const sighting = useSighting(request);
  return (
    <JobMap
      home={request}
      approximate={request.precision === 'postcode'}
      technician={sighting?.point}
      stale={sighting?.freshness === 'stale'}
    />
  );
}
