import {Component} from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import EmptyState from 'common/EmptyState';
import {ServicesContext} from 'hooks/useServices';
import {navigationText} from 'localization/navigation';

/** Recovery remounts the screens only. The store, with any edit not yet stored, is above this boundary. */
export default class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  state = {hasError: false};

  componentDidCatch(error) {
    this.context.crashReporter.notify(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={navigationText.crashTitle}
        message={navigationText.crashMessage}
        action={{
          label: navigationText.crashAction,
          onPress: () => this.setState({hasError: false}),
        }}
      />
    );
  }
}
