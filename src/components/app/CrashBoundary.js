import {Component} from 'react';
import {reportError} from '../../services/crashReports';

// Shows `Fallback` in place of a screen that failed to draw.
export default class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasCrashed ? (
      <Fallback onRetry={() => this.setState({hasCrashed: false})} />
    ) : (
      children
    );
  }
}
