import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { FormScreen } from '../../components/FormScreen';
import { useSideMap } from '../../components/map/useSideMap';
import { type PreparedPhoto, usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/layout.constants';
import { NO_BREAK_SPACE } from '../../constants/typography.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useInitialSideArea } from '../../hooks/useInitialSideArea';
import { useTargetRecord } from '../../hooks/useTargetRecord';
import { useTextError } from '../../hooks/useTextError';
import type { RootScreenProps } from '../../navigation/navigation.types';
import type { PhotoSource } from '../../platform/platform.types';
import { UploadControls } from './UploadControls';

export function AddPhotoScreen({ route }: RootScreenProps<'AddPhoto'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentData: record, error } = useTargetRecord(route.params);
  const { pickPhoto, isPreparing, problemNotice } = usePhotoPicker();
  const [photo, setPhoto] = useState<PreparedPhoto | null>(null);
  const [caption, setCaption] = useState('');
  const captionError = useTextError('caption', caption);
  useSideMap(undefined, record);
  useInitialSideArea(error !== undefined);

  async function choosePhoto(source: PhotoSource): Promise<void> {
    const picked = await pickPhoto(source);
    if (picked) setPhoto(picked);
  }

  return (
    <FormScreen>
      {/* Always one line, so that the form does not move when the name loads. */}
      <AppText variant="title" headingLevel={record && 2} numberOfLines={1}>
        {record?.name ?? NO_BREAK_SPACE}
      </AppText>
      <Column gap="md">
        <View style={styles.frame}>
          {photo ? (
            <Image
              source={{ uri: photo.uri }}
              accessibilityLabel={t('photo.chosen')}
              contentFit="contain"
              style={styles.preview}
            />
          ) : (
            <Touchable disabled={isPreparing} onPress={() => choosePhoto('library')}>
              <EmptyState
                icon="addPhoto"
                title={t('photo.choose')}
                hint={t('photo.requirements')}
              />
            </Touchable>
          )}
        </View>
        {problemNotice && <Notice {...problemNotice} />}
        <ButtonRow>
          <Button
            fills
            variant="outlined"
            icon="library"
            label={t('photo.library')}
            isBusy={isPreparing}
            onPress={() => choosePhoto('library')}
          />
          <Button
            fills
            variant="outlined"
            icon="addPhoto"
            label={t('photo.camera')}
            disabled={isPreparing}
            onPress={() => choosePhoto('camera')}
          />
        </ButtonRow>
      </Column>
      <TextField
        label={t('photo.caption')}
        countsAs="caption"
        value={caption}
        onChangeText={setCaption}
        error={captionError}
      />
      <UploadControls
        key={photo?.uri}
        target={route.params}
        file={captionError === null ? photo?.file : undefined}
        caption={caption}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 220,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  preview: { height: 220 },
}));
