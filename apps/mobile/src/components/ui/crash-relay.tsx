import { Component, type ReactNode } from "react";

type CrashRelayProps = { readonly onCrash: (error: Error) => void; readonly children: ReactNode };
type CrashRelayState = { readonly crashed: boolean };

/** Stops drawing children that have crashed, and hands their error on. */
export class CrashRelay extends Component<CrashRelayProps, CrashRelayState> {
  override state: CrashRelayState = { crashed: false };

  static getDerivedStateFromError(): CrashRelayState {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? null : this.props.children;
  }
}
