import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/ui';
import type { SessionDetail } from '../../../db/sessions/getSessionDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';

export function CancelledBanner({
  session,
  onReinstate,
}: {
  session: SessionDetail;
  onReinstate: () => unknown;
}): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const content = session.isMakeup
    ? {
        message: t('sessions.cancelledMakeupMessage'),
        action: { label: t('absences.showOpen'), onPress: () => navigation.navigate('Absences') },
      }
    : {
        message: t('sessions.cancelledMessage'),
        action: { label: t('sessions.menu.reinstate'), onPress: onReinstate },
      };
  return (
    <Banner
      tone="warning"
      icon="ban-outline"
      title={joinDetails(t('common.sessionStates.cancelled'), session.dayOffName)}
      {...content}
    />
  );
}
