import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';
import { Message, Page } from '../Components';

export default class FaultBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    hideSplash();
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Page>
        <Message
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Nothing that you have saved is lost. If this keeps happening, close Cabletow and open it again."
          action={{ title: 'Try again', onPress: () => this.setState({ failed: false }) }}
        />
      </Page>
    );
  }
}
