import { useStore } from 'zustand';
import { useServices } from '@/services/ServicesContext';
import type { ReadFailure } from '@/services/storage/readRecords';
import { useAppStores } from '@/store/storeHooks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const CAUSES: Record<ReadFailure, string> = {
  readFailed: 'The phone did not return them.',
  damaged: 'They are damaged.',
  newerFormat: 'They come from a newer version of Stairmark.',
};

export function SettingsFailureNotice() {
  const { dialogs } = useServices();
  const { settings } = useAppStores();
  const readFailure = useStore(settings, (state) => state.readFailure);
  if (readFailure === null) return null;

  async function confirmReset() {
    const message = 'They will be replaced by the settings that you see now.';
    if (await dialogs.confirmDeletion('Delete the stored settings?', message)) {
      settings.getState().overwriteSettings();
    }
  }

  return (
    <Banner
      kind="warning"
      title="Your settings couldn't be read"
      text={`${CAUSES[readFailure]} They are left as they are, and changes last until you close the app.`}
      action={
        readFailure === 'readFailed' ? (
          <Button variant="plain" label="Try again" onPress={settings.getState().loadSettings} />
        ) : (
          <Button variant="plain" label="Reset" onPress={confirmReset} />
        )
      }
    />
  );
}
