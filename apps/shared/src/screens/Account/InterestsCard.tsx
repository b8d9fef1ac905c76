import { type Interest, INTERESTS, type User } from '@nightpin/core';
import pLimit from 'p-limit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/feedback/Notice';
import { useWrite } from '../../hooks/useWrite';
import { changeProfile } from '../../store/session/session.thunks';
import { toggleItem } from '../../utils/toggleItem';

export function InterestsCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  // Chips update optimistically, and saves are sent in order.
  const [enqueueSave] = useState(() => pLimit(1));
  const [unsavedInterests, setUnsavedInterests] = useState<Interest[] | null>(null);
  const shownInterests = unsavedInterests ?? user.interests;

  async function toggleInterest(interest: Interest): Promise<void> {
    const interests = toggleItem(shownInterests, interest);
    setUnsavedInterests(interests);
    await enqueueSave(() => write.run(changeProfile(api => api.updateMe({ interests }))));
    setUnsavedInterests(current => (current === interests ? null : current));
  }

  return (
    <Card>
      <ChipGroup
        title={t('account.interests')}
        hint={t('account.interestsHint')}
        options={INTERESTS}
        selectedOptions={shownInterests}
        getLabel={interest => t(`interests.${interest}`)}
        disabled={write.isDisabled}
        onPress={toggleInterest}
      />
      {write.errorMessage !== null && <Notice message={write.errorMessage} />}
    </Card>
  );
}
