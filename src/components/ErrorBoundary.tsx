import {
  Component,
  type JSX,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { logFailure } from '../services/logger';
import { useTheme } from '../theme';
import { Button } from './Button';
import { screenContentStyle } from './Screen';
import { StateMessage } from './StateMessage';

function CrashMessage({ onRetry }: { onRetry(): void }): JSX.Element {
  return (
    <ScrollView
      style={{ backgroundColor: useTheme().colors.backgroundTop }}
      contentContainerStyle={screenContentStyle}
    >
      <StateMessage
        icon="lifebuoy"
        title="Something went wrong"
        text="Your saved beaches are still here. In an emergency, call 000."
      >
        <Button title="Restart Flagside" icon="refresh" onPress={onRetry} />
      </StateMessage>
    </ScrollView>
  );
}

interface Props extends PropsWithChildren {
  /** Shown after a crash, in place of the full-screen message. */
  fallback?: JSX.Element;
}

interface State {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    logFailure('Rendering', error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      this.props.fallback ?? (
        <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />
      )
    );
  }
}
