import { SheetScreen } from '@/components/shared/SheetScreen';
import { ScrollColumn } from '@/components/ui/Screen';
import { DISCLAIMER_SECTIONS } from '@/domain/help/disclaimer';
import { TextRows } from './TextRows';

export function DisclaimerScreen() {
  return (
    <SheetScreen title="Disclaimer">
      <ScrollColumn>
        <TextRows rows={DISCLAIMER_SECTIONS} />
      </ScrollColumn>
    </SheetScreen>
  );
}
