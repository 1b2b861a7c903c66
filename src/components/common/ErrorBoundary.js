import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { i18n } from '../../locales';
import { EmptyState } from './EmptyState';

/** Replaces a screen that threw while rendering with a way to restart navigation. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={i18n.t('errors.INTERNAL_ERROR')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
