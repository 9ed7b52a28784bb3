import { Component, type ReactNode } from "react";
import { Failure } from "./Failure";

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Retry draws the screens afresh. The store, and so the queues, run on throughout. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true });

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Failure kind="crash" onRetry={() => this.setState({ crashed: false })} />;
  }
}
