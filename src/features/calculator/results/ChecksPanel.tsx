import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { NoticeList } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { BUILDING_CODES } from '@/domain/codes/buildingCodes';
import { findCheckFix } from '@/domain/fixes/fixes';
import type { Project } from '@/domain/project/project';
import { listReminderAdvisories } from '@/domain/report/advisories';
import { describeCheck } from '@/domain/report/describeCheck';
import type { Stair } from '@/domain/stair/types';
import { useLengthFormat } from '@/store/storeHooks';
import { CheckRowView } from './CheckRowView';
import { FixOfferView } from './FixOfferView';

export function ChecksPanel({ project, stair }: { project: Project; stair: Stair }) {
  const format = useLengthFormat();
  return (
    <>
      <Section title={`Code checks · ${BUILDING_CODES[stair.input.codeId].name}`}>
        <RowGroup>
          {stair.checks.map((check) => (
            <View key={check.rule}>
              <CheckRowView {...describeCheck(stair, check, format)} />
              {check.status === 'fail' && (
                <FixOfferView {...findCheckFix(project, stair, check, format)} />
              )}
            </View>
          ))}
        </RowGroup>
      </Section>
      <Section title="Reminders">
        <NoticeList advisories={listReminderAdvisories(stair, format)} />
      </Section>
    </>
  );
}
