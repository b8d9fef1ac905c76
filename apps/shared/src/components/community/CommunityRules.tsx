import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGetServiceInfoQuery } from '../../store/queries/catalogue.queries';
import { ActionRow } from '../ActionRow';
import { AppText } from '../AppText';
import { Card } from '../Card';

const RULES = ['honest', 'respectful', 'ownWork', 'enforcement'] as const;

export function CommunityRules(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const contactEmail = useGetServiceInfoQuery(undefined).data?.contactEmail;
  return (
    <Card>
      <AppText variant="label" headingLevel={2}>
        {t('rules.title')}
      </AppText>
      {RULES.map(rule => (
        <AppText key={rule} variant="meta" color="muted">
          {t(`rules.${rule}`)}
        </AppText>
      ))}
      {contactEmail !== undefined && (
        <ActionRow
          label={t('rules.contact')}
          hint={contactEmail}
          trailingIcon="external"
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        />
      )}
    </Card>
  );
}
