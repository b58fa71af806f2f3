import { Component, type PropsWithChildren, type ReactNode } from 'react';
import Placeholder from '../components/common/Placeholder';
import Screen from '../components/common/Screen';

/** Keeps the rest of the app usable when one screen cannot be loaded or drawn. */
export default class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <Screen title="School HR">
        <Placeholder
          icon="alert-circle-outline"
          tone="red"
          title="This screen did not open"
          hint="Check your connection, then reload or reopen the app."
        />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
