import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/length/formatLength';
import { useAppStores, useProjectList } from '@/store/storeHooks';

export function ReadFailureNotice() {
  const { loadStoredData } = useAppStores();
  const unreadableCount = useProjectList((list) => list.unreadableProjects.length);
  const hasLoadFailed = useProjectList((list) => list.hasLoadFailed);
  if (unreadableCount === 0 && !hasLoadFailed) return null;

  const subject = hasLoadFailed ? 'Your projects' : formatCount(unreadableCount, 'project');
  return (
    <Banner
      kind="warning"
      title={`${subject} couldn't be read`}
      text="Nothing has been changed or deleted."
      action={<Button variant="plain" label="Try again" onPress={loadStoredData} />}
    />
  );
}
