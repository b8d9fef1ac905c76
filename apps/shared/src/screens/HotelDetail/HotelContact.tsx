import type { HotelDetail } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LocationMap } from '../../components/map/LocationMap';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { RADIUS } from '../../constants/layout.constants';
import { useToast } from '../../contexts/ToastContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { getPhoneUrl } from '../../utils/phone.utils';

export function HotelContact({
  hotel,
  showsMap,
}: {
  hotel: HotelDetail;
  showsMap: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const { phone, website, cityId, cityName, checkIn, checkOut } = hotel;
  // Any maps app, and so any taxi driver, can use coordinates in place of an address.
  const address = hotel.address ?? `${hotel.lat.toFixed(5)}, ${hotel.lng.toFixed(5)}`;
  const times = [
    checkIn && t('hotel.checkIn', { time: checkIn }),
    checkOut && t('hotel.checkOut', { time: checkOut }),
  ].filter(Boolean);

  async function copyAddress(): Promise<void> {
    const wasCopied = await setStringAsync(address).catch(() => false);
    showToast({ message: t(wasCopied ? 'hotel.addressCopied' : 'errors.copyFailed') });
  }

  return (
    <Section title={t('hotel.contact')}>
      {showsMap && <LocationMap subject={hotel} style={styles.map} />}
      <View>
        <ActionRow
          icon="pin"
          label={address}
          hint={t(hotel.address === null ? 'hotel.copyCoordinates' : 'hotel.copyAddress')}
          trailingIcon="copy"
          onPress={copyAddress}
        />
        {phone !== null && (
          <ActionRow
            icon="call"
            label={phone}
            hint={t('hotel.call')}
            trailingIcon="external"
            onPress={() => openUrl(getPhoneUrl(phone))}
          />
        )}
        {website !== null && (
          <ActionRow
            icon="website"
            label={website.replace(/^https?:\/\/(www\.)?|[/?#].*$/g, '')}
            hint={t('hotel.visitWebsite')}
            trailingIcon="external"
            onPress={() => openUrl(website)}
          />
        )}
        {cityId !== null && (
          <ActionRow
            icon="guide"
            label={t('city.guideTo', { name: cityName })}
            hint={t('city.guideHint')}
            trailingIcon="forward"
            onPress={() => navigation.navigate('City', { id: cityId })}
          />
        )}
      </View>
      {times.length > 0 && (
        <Row gap="md">
          <Icon name="clock" size={18} color="muted" />
          <AppText>{times.join('\n')}</AppText>
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 180, borderRadius: RADIUS.card } });
