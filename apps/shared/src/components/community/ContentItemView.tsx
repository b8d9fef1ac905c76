import type { ContentItem, Photo } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { useScreenWidth } from '../../hooks/useScreenWidth';
import { TARGET_SCREENS } from '../../navigation/navigation.types';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { toViewerPhoto } from '../photos/viewerPhoto';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { Byline } from './Byline';
import { toContentEntry } from './contentEntry';
import { ReviewText } from './ReviewText';

function CaptionedPhoto({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const viewerPhoto = toViewerPhoto(photo, t);
  const [viewer, openViewer] = usePhotoViewer([viewerPhoto]);
  return (
    <>
      <PhotoThumbnail
        photo={viewerPhoto}
        displayWidth={useScreenWidth()}
        onPress={() => openViewer(0)}
      />
      {photo.caption ? <AppText>{photo.caption}</AppText> : null}
      {viewer}
    </>
  );
}

/** A review, photo or comment, with a link to the hotel, city or place that it is about. */
export function ContentItemView({
  item,
  action,
}: {
  item: ContentItem;
  action?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetType, targetId, name } = item.target;
  return (
    <Column>
      <Touchable
        role="link"
        onPress={() => navigation.navigate(TARGET_SCREENS[targetType], { id: targetId })}
        style={styles.link}
      >
        <Row gap="xs">
          <AppText variant="chip" color="accent" numberOfLines={2}>
            {t(`community.about.${item.itemType}`, { name })}
          </AppText>
          <Icon name="forward" size={11} color="accent" />
        </Row>
      </Touchable>
      <Column gap="sm">
        <Byline content={toContentEntry(item).content}>{action}</Byline>
        {item.itemType === 'review' && <ReviewText review={item.review} />}
        {item.itemType === 'photo' && <CaptionedPhoto photo={item.photo} />}
        {item.itemType === 'comment' && <AppText>{item.comment.body}</AppText>}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: SPACING.sm } });
