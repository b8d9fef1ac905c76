import type { CommunityOverview, Target } from '@nightpin/core';

export interface CommunitySectionProps {
  target: Target;
  community: CommunityOverview;
  onContribute: () => void;
  /** Given in the overview, where the section shows only its latest items. */
  onShowAll: (() => void) | undefined;
}
