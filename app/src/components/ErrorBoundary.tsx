import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { reportCrash } from '../services/crashReports';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon="car-crash"
          tone="bad"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}
