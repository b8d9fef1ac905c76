import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { TextScaleLimitContext } from '../../contexts/TextScaleLimitContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';

/** Says what the content below it is for, with a button to change that. */
export function ScopeRow({ text, onChange }: { text: string; onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextScaleLimitContext value="bar">
      <Row spreads style={styles.row}>
        <AppText variant="meta" color="muted">
          {text}
        </AppText>
        <Button variant="plain" label={t('common.change')} onPress={onChange} />
      </Row>
    </TextScaleLimitContext>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
