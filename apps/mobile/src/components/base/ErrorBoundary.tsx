import construction from '@iconify-icons/noto/construction';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { faRotateRight } from './icons';
import { ScrollScreen } from './ScrollScreen';
import { StatusMessage } from './StatusMessage';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces children that fail to render with a screen that mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen>
        <StatusMessage
          layout="page"
          illustration={construction}
          title="Something went wrong"
          message="Your settings and history are safe."
        >
          <Button
            label="Start over"
            icon={faRotateRight}
            onPress={() => this.setState({ hasError: false })}
          />
        </StatusMessage>
      </ScrollScreen>
    );
  }
}
