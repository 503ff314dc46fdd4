import { Component } from 'react';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/States';

/** A screen that cannot be drawn, as from half a link, would otherwise leave the whole app blank. */
export class ScreenBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This could not be shown"
          text="If you followed a link, it may be incomplete. Go back and open this from its list."
          action={{ label: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
