import type { Photo } from '@nightpin/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { useListPhotosInfiniteQuery } from '../../store/queries/community.queries';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { ContentMenuButton } from '../community/actions/ContentMenuButton';
import { PageFooter } from '../feedback/PageFooter';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { toViewerPhoto } from '../photos/viewerPhoto';
import { Row } from '../Row';
import { Section } from '../Section';
import { Tag } from '../Tag';
import type { CommunitySectionProps } from './communitySection.types';
import { useLaterPages } from './useLaterPages';

const TILE_WIDTH = 160;

function PhotoTile({ photo, onPress }: { photo: Photo; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PhotoThumbnail photo={toViewerPhoto(photo, t)} displayWidth={TILE_WIDTH} onPress={onPress} />
      <Row spreads>
        {photo.status === 'hidden' ? (
          <Tag tone="error" icon="hidden" label={t('community.status.hidden')} />
        ) : (
          <AppText variant="meta" color="muted" numberOfLines={1}>
            {photo.author.displayName}
          </AppText>
        )}
        <ContentMenuButton entry={{ itemType: 'photo', content: photo }} />
      </Row>
    </>
  );
}

/** A rail of the latest photos in the overview, and a paged grid in the Photos tab. */
export function PhotosSection({
  target,
  community,
  onContribute,
  onShowAll,
}: CommunitySectionProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [isPaging, setIsPaging] = useState(false);
  const firstCursor = community.photos.next;
  const query = useListPhotosInfiniteQuery(
    isPaging && firstCursor ? { target, firstCursor } : skipToken,
  );
  const paged = useLaterPages(community.photos, query, () => setIsPaging(true));
  const [viewer, openViewer] = usePhotoViewer(paged.items.map(photo => toViewerPhoto(photo, t)));

  const tiles = paged.items.map((photo, index) => (
    <View
      key={photo.id}
      testID="community-photo"
      style={onShowAll ? styles.railTile : styles.gridTile}
    >
      <PhotoTile photo={photo} onPress={() => openViewer(index)} />
    </View>
  ));
  const gallery = onShowAll ? (
    <ScrollView
      horizontal
      // A tile's dialog is a descendant, so this view would otherwise take the first tap on its buttons.
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
      showsHorizontalScrollIndicator={false}
    >
      {tiles}
    </ScrollView>
  ) : (
    <View style={styles.grid}>{tiles}</View>
  );

  return (
    <Section
      title={t('detail.photos')}
      action={
        onShowAll &&
        tiles.length > 0 && (
          <Button variant="plain" label={t('detail.allPhotos')} onPress={onShowAll} />
        )
      }
    >
      <Column gap="lg">
        {tiles.length === 0 && <AppText color="muted">{t('detail.noPhotos')}</AppText>}
        <Button
          variant="outlined"
          icon="addPhoto"
          label={t('photo.add')}
          disabled={isOffline}
          onPress={onContribute}
        />
        {tiles.length > 0 && gallery}
        {!onShowAll && <PageFooter paged={paged} />}
      </Column>
      {viewer}
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -SPACING.lg },
  railContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  railTile: { width: TILE_WIDTH },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  gridTile: { width: '48.5%' },
});
