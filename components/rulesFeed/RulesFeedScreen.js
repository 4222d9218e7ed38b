import { useTranslation } from 'react-i18next';
import { useRulesFeed } from '../../hooks/rulesFeed/useRulesFeed.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Column } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { RuleNoticeCard } from './RuleNoticeCard.js';

const ICON_BY_STATUS = { loading: 'download-cloud', updated: 'inbox', unavailable: 'wifi-off' };

function FeedIntroduction({ fetchedAt, status }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {status === 'unavailable' && (
        <Banner
          tone="warning"
          icon={ICON_BY_STATUS.unavailable}
          title={t('rulesFeed.statuses.unavailable.title')}
          message={t('rulesFeed.cached')}
        />
      )}
      <Column gap="xs">
        <Text variant="strong">{t('rulesFeed.asOf', { date: formatCalendarDate(fetchedAt) })}</Text>
        <Text variant="secondary" tone="muted">
          {t('rulesFeed.source')}
        </Text>
      </Column>
    </Column>
  );
}

export function RulesFeedScreen() {
  const { t } = useTranslation();
  const { cache, status, refreshFeed } = useRulesFeed();

  return (
    <ListScreen
      header={<StackHeader title={t('rulesFeed.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="refresh-cw"
          title={t(`rulesFeed.statuses.${status}.action`)}
          isBusy={status === 'loading'}
          onPress={refreshFeed}
        />
      }
      data={cache?.notices}
      keyExtractor={(notice) => notice.documentNumber}
      renderItem={({ item }) => <RuleNoticeCard notice={item} />}
      ListHeaderComponent={
        cache && <FeedIntroduction fetchedAt={cache.fetchedAt} status={status} />
      }
      ListEmptyComponent={
        <EmptyView
          icon={ICON_BY_STATUS[status]}
          title={t(`rulesFeed.statuses.${status}.title`)}
          message={t(`rulesFeed.statuses.${status}.message`)}
        />
      }
    />
  );
}
