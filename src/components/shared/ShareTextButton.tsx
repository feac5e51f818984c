import { createShareText } from '@/domain/report/createShareText';
import { useServices } from '@/services/ServicesContext';
import { useCurrentStair, useEditor, useLengthFormat } from '@/store/storeHooks';
import { RoundButton } from '../ui/RoundButton';
import { showToast } from './ToastHost';

/** Sends the open project's numbers as a message. */
export function ShareTextButton() {
  const { sharing } = useServices();
  const name = useEditor((state) => state.session.project.name);
  const stair = useCurrentStair();
  const format = useLengthFormat();

  function shareText() {
    sharing
      .shareText(createShareText(name, stair, format))
      .catch(() => showToast({ icon: 'alert-circle', text: "Couldn't share the text" }));
  }

  return (
    <RoundButton
      icon="chatbubble-ellipses-outline"
      accessibilityLabel="Share as text"
      onPress={shareText}
    />
  );
}
