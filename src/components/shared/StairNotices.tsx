import type { LengthFormat } from '@/domain/length/units';
import { listWarnings, NO_STRINGER_ADVISORY } from '@/domain/report/advisories';
import { getSiteAdvisory } from '@/domain/report/siteReport';
import { getVerdict } from '@/domain/report/verdict';
import { hasStringer } from '@/domain/stair/stairQueries';
import type { Stair } from '@/domain/stair/types';
import { NoticeList } from '../ui/Notice';

/** What every sheet states before its numbers: the verdict, warnings and site conditions. */
export function StairNotices({ stair, format }: { stair: Stair; format: LengthFormat }) {
  return (
    <NoticeList
      advisories={[
        getVerdict(stair, format),
        ...listWarnings(stair, format),
        hasStringer(stair) ? null : NO_STRINGER_ADVISORY,
        getSiteAdvisory(stair, format),
      ]}
    />
  );
}
