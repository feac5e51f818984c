import { Component, type ReactNode } from 'react';
import { SaveFailureBanner } from '@/components/shared/SaveFailureBanner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { useHasSaveFailed } from '@/store/storeHooks';

interface RecoveryBoundaryProps {
  children: ReactNode;
  onError: () => void;
}

/** Replaces the navigator after a render error. Recovering mounts it again, at the project list. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRecover }: { onRecover: () => void }) {
  const storageText = useHasSaveFailed()
    ? 'Your latest changes are not saved yet, so keep the app open.'
    : 'Your projects are still on this phone.';
  return (
    <Screen>
      <SaveFailureBanner />
      <MessageView
        illustration={<Icon name="construct-outline" size={56} color="accent" />}
        title="Something went wrong"
        text={`Stairmark couldn't show that screen. ${storageText}`}
        action={<Button variant="capsule" label="Back to projects" onPress={onRecover} />}
      />
    </Screen>
  );
}
