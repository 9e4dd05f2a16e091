import {Component} from 'react';
import {ErrorState} from './EmptyState';

const RENDER_ERROR = {message: 'Something went wrong on this screen. Everything you saved is safe.'};

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <ErrorState error={RENDER_ERROR} onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
