import type { CommunityOverview, Target } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMemberAction } from '../../hooks/useMemberAction';
import { Column } from '../Column';
import type { LocationMapProps } from '../map/LocationMap';
import type { ViewerPhoto } from '../photos/viewerPhoto';
import { UnderlineTabs } from '../UnderlineTabs';
import { DetailHeader } from './DetailHeader';
import { PhotosSection } from './PhotosSection';
import { ReviewsSection, type ReviewsSectionHandle } from './ReviewsSection';
import { useRefreshControl } from './useRefreshControl';

const SCROLL_EVENT_INTERVAL_MS = 100;

type DetailTab = 'overview' | 'reviews' | 'photos';

interface DetailLayoutProps {
  target: Target;
  coverPhotos: ViewerPhoto[];
  /** Without photos, and with no map beside the screen, a map of this is the cover. */
  location: Pick<LocationMapProps, 'subject' | 'radiusMetres'>;
  /** The content of the summary card. */
  summary: ReactNode;
  /** Undefined until the record has loaded. */
  community: CommunityOverview | undefined;
  /** The overview's own sections, above the latest reviews and photos. */
  children: ReactNode;
  footer?: ReactNode;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd < layoutMeasurement.height / 2;
}

/** The frame of a hotel, a city and a place: photos, a summary card, sticky tabs and the community's content. */
export function DetailLayout({
  target,
  coverPhotos,
  location,
  summary,
  community,
  children,
  footer,
}: DetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const paddingBottom = useBottomInset();
  const windowHeight = useWindowDimensions().height;
  const hasLargeText = useHasLargeText();
  const isWide = useIsWideLayout();
  const refreshControl = useRefreshControl();
  const [tab, setTab] = useState<DetailTab>('overview');
  const scrollView = useRef<ScrollView>(null);
  const reviewsSection = useRef<ReviewsSectionHandle>(null);
  const headerHeight = useRef(0);
  const hasTabChanged = useRef(false);

  function selectTab(nextTab: DetailTab): void {
    hasTabChanged.current = nextTab !== tab;
    setTab(nextTab);
  }

  // Waits for the new tab's layout, which a browser does only once the screen is uncovered.
  function scrollToChangedTab(_width: number, height: number): void {
    if (!hasTabChanged.current || height === 0) return;
    hasTabChanged.current = false;
    scrollView.current?.scrollTo({ y: headerHeight.current, animated: false });
  }

  function startContribution(screen: 'WriteReview' | 'AddPhoto'): void {
    runAsMember(() => {
      selectTab(screen === 'WriteReview' ? 'reviews' : 'photos');
      navigation.navigate(screen, target);
    });
  }

  const isOverview = tab === 'overview' || community === undefined;
  // With large text, the count would push the last tab to a second line.
  const shownReviewCount = hasLargeText ? 0 : (community?.ratingCount ?? 0);
  const tabs: { key: DetailTab; label: string }[] = [
    { key: 'overview', label: t('detail.overview') },
    { key: 'reviews', label: t('detail.reviewsTab', { count: shownReviewCount }) },
    { key: 'photos', label: t('detail.photosTab') },
  ];

  return (
    <ScrollView
      ref={scrollView}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      refreshControl={refreshControl}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        if (!isWide && isNearEnd(nativeEvent)) reviewsSection.current?.loadNextPage();
      }}
      onContentSizeChange={scrollToChangedTab}
    >
      <View
        onLayout={({ nativeEvent }) => {
          headerHeight.current = nativeEvent.layout.height || headerHeight.current;
        }}
      >
        <DetailHeader photos={coverPhotos} location={location}>
          {summary}
        </DetailHeader>
      </View>
      <View>
        <UnderlineTabs tabs={tabs} selectedKey={tab} onSelect={selectTab} />
      </View>
      <Column isPadded gap="xl" style={{ minHeight: windowHeight / 2 }}>
        {isOverview && children}
        {community && tab !== 'photos' && (
          <ReviewsSection
            ref={reviewsSection}
            target={target}
            community={community}
            onContribute={() => startContribution('WriteReview')}
            onShowAll={isOverview ? () => selectTab('reviews') : undefined}
          />
        )}
        {community && tab !== 'reviews' && (
          <PhotosSection
            target={target}
            community={community}
            onContribute={() => startContribution('AddPhoto')}
            onShowAll={isOverview ? () => selectTab('photos') : undefined}
          />
        )}
        {isOverview && footer}
      </Column>
    </ScrollView>
  );
}
