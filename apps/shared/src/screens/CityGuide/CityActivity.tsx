import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { ContentMenuButton } from '../../components/community/actions/ContentMenuButton';
import { getContentKey, toContentEntry } from '../../components/community/contentEntry';
import { ContentItemView } from '../../components/community/ContentItemView';
import { Divider } from '../../components/Divider';
import { PageFooter } from '../../components/feedback/PageFooter';
import { Section } from '../../components/Section';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useListCityActivityInfiniteQuery } from '../../store/queries/community.queries';

/** The latest reviews, photos and comments on the city, its hotels and its places. */
export function CityActivity({
  cityId,
  cityName,
}: {
  cityId: string;
  cityName: string;
}): ReactNode {
  const { t } = useTranslation();
  const activity = usePagedItems(useListCityActivityInfiniteQuery({ cityId }));
  // The offline banner already explains a feed that had no connection.
  const isSettled = activity.hasLoaded || activity.error?.code === 'offline';
  if (isSettled && activity.items.length === 0) return null;
  return (
    <Section title={t('city.latest', { name: cityName })}>
      <Column>
        {activity.items.map(item => (
          <Column key={getContentKey(item)} gap="lg">
            <ContentItemView
              item={item}
              action={<ContentMenuButton entry={toContentEntry(item)} />}
            />
            <Divider />
          </Column>
        ))}
      </Column>
      <PageFooter paged={activity} />
    </Section>
  );
}
