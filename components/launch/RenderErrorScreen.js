import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';

/** The fallback of the root error boundary. React logs the error that it caught. */
export function RenderErrorScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyView
        icon="alert-triangle"
        tone="warning"
        title={t('launch.renderError.title')}
        message={t('launch.renderError.message')}
      >
        <Button title={t('common.tryAgain')} onPress={retry} />
      </EmptyView>
    </ScrollScreen>
  );
}
