import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_UNCOLLAPSED_LENGTH = 480;
const COLLAPSED_LINE_COUNT = 6;

export function ExpandableText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View>
      <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</AppText>
      {isCollapsed && (
        <Button
          variant="plain"
          label={t('common.readMore')}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
