import { defineMessages, useText, words } from '@fleet/client';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Button, Page } from './components';
import { reportCrash } from './platform/crash-reports';

const messages = defineMessages({
  en: { title: 'Something went wrong', body: 'Your marks and messages are safe on this phone.' },
  ar: { title: 'حدث خطأ', body: 'تسجيلاتك ورسائلك محفوظة على هذا الموبايل.' },
});

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useText(messages);
  const retry = useText(words)('retry');
  return (
    <Page
      title={t('title')}
      subtitle={t('body')}
      footer={<Button label={retry} onPress={onRetry} />}
    />
  );
}

/** A screen that fails to draw would close the app, and with it a running trip's sharing. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
