import type { Technician } from '@repair/contract/technicians';
import type { ReactNode } from 'react';

import { UnbilledSection } from '@/components/payments/unbilled-section';

import { BusinessSection } from './business-section';
import { DocumentSection } from './document-section';
import { DutyCard } from './duty-card';
import { ChangeNotice, InsuranceNotice } from './vetting-notices';
import { WorkFrame } from './work-frame';

export function DutyView({ technician, news }: { technician: Technician; news: ReactNode }) {
  return (
    <WorkFrame>
      {news}
      <UnbilledSection />
      <DutyCard technician={technician} />
      <InsuranceNotice technician={technician} />
      <ChangeNotice technician={technician} />
      <BusinessSection technician={technician} />
      <DocumentSection documents={technician.documents} />
    </WorkFrame>
  );
}
