import { MAX_PARTICIPANT_COUNT } from '@daybench/rules/meetings/meetingRules';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { useMediaLimits } from '../../meetings/meetingResources';

/** Warns when `personCount` people, the host included, are more than this server's calls hold. */
export function CapacityNotice({ personCount }) {
  const { t } = useTranslation();
  const limits = useMediaLimits().data;
  if (!limits || personCount <= limits.participantCount) return null;
  const isDirect = limits.participantCount < MAX_PARTICIPANT_COUNT;
  return (
    <Notice
      tone="warning"
      message={isDirect ? t('meetings.overDirectLimit', limits) : t('meetings.overSeatLimit', limits)}
    />
  );
}
