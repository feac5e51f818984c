import type { LengthFormat } from '@/domain/length/units';
import {
  getFailureAdvisory,
  getSiteAdvisory,
  listWarnings,
  NO_STRINGER_ADVISORY,
} from '@/domain/report/advisories';
import { hasStringer } from '@/domain/stair/stairQueries';
import type { Stair } from '@/domain/stair/types';
import { NoticeList } from '../ui/Notice';

/** What every sheet states before its numbers: failures, warnings and site conditions. */
export function StairNotices({ stair, format }: { stair: Stair; format: LengthFormat }) {
  return (
    <NoticeList
      advisories={[
        getFailureAdvisory(stair),
        ...listWarnings(stair, format),
        hasStringer(stair) ? null : NO_STRINGER_ADVISORY,
        getSiteAdvisory(stair, format),
      ]}
    />
  );
}
