import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';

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
    return (
      <Screen>
        <MessageView
          illustration={<Icon name="construct-outline" size={56} color="accent" />}
          title="Something went wrong"
          text="Stairmark couldn't show that screen. Your projects are still on this phone."
          action={
            <Button
              variant="capsule"
              label="Back to projects"
              onPress={() => this.setState({ hasError: false })}
            />
          }
        />
      </Screen>
    );
  }
}
