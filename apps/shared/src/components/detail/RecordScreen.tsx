import type { HotelSummary, TargetType } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '../../hooks/useShareLink';
import { describeForSharing, type Rated } from '../../utils/rating.utils';
import type { LoadStateProps } from '../feedback/LoadState';
import { ScreenLoadState } from '../feedback/ScreenLoadState';
import { FavouriteButton } from '../hotel/FavouriteButton';
import { IconButton } from '../IconButton';
import { KeyboardAvoidingScreen } from '../KeyboardAvoidingScreen';
import { Row } from '../Row';
import { DetailSkeleton } from './DetailHeader';

type NamedRecord = (Rated & { id: string; name: string }) | HotelSummary;

interface RecordScreenProps extends LoadStateProps {
  targetType: TargetType;
  record: NamedRecord | undefined;
  children: ReactNode;
}

function HeaderActions({
  targetType,
  record,
}: {
  targetType: TargetType;
  record: NamedRecord;
}): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const target = { targetType, targetId: record.id, name: record.name };
  return (
    <Row gap="xs">
      <IconButton
        icon="share"
        label={t('share.action')}
        onPress={() => shareLink(target, describeForSharing(record, t))}
      />
      {'stars' in record && <FavouriteButton hotel={record} />}
    </Row>
  );
}

/** The screen of a hotel, city or place: its name and actions in the header, and its loading and error states. */
export function RecordScreen({
  targetType,
  record,
  children,
  ...loadState
}: RecordScreenProps): ReactNode {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (record === undefined) return;
    navigation.setOptions({
      title: record.name,
      headerRight: () => <HeaderActions targetType={targetType} record={record} />,
    });
  }, [navigation, record, targetType]);

  const placeholder = loadState.error ? <ScreenLoadState {...loadState} /> : <DetailSkeleton />;
  return (
    <KeyboardAvoidingScreen key={record?.id}>
      {record ? children : placeholder}
    </KeyboardAvoidingScreen>
  );
}
