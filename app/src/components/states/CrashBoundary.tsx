import { Component, type ReactNode } from "react";
import { i18n } from "../../core/i18n/i18n";
import { FailureMessage } from "./FailureMessage";

interface CrashState {
  readonly error: Error | null;
}

/** Keeps a rendering error from closing the app, so that uploads and the outbox carry on. */
export class CrashBoundary extends Component<
  { readonly children: ReactNode },
  CrashState
> {
  override state: CrashState = { error: null };

  static getDerivedStateFromError(error: Error): CrashState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <FailureMessage
        title={i18n.t("failure.screenTitle")}
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
