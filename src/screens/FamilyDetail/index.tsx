import { type ReactNode, useState } from 'react';

import { BalanceCard } from '../../components/BalanceCard';
import { SiblingSheet } from '../../components/SiblingSheet';
import { StatementSheet } from '../../components/StatementSheet';
import { Button, ErrorScreen, IconTile, Row, RowGroup, Screen, Section, Text } from '../../components/ui';
import { getFamily } from '../../db/families/getFamily';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { FamilyMenu } from './components/FamilyMenu';
import { FamilyPaymentSheet } from './components/FamilyPaymentSheet';
import { MemberRow } from './components/MemberRow';

export function FamilyDetailScreen({ route }: RouteProps<'FamilyDetail'>): ReactNode {
  const { t, formatter } = useLocalization();
  const [sheet, setSheet] = useState<'payment' | 'statement' | 'sibling' | null>(null);
  const query = useQuery(getFamily, route.params.familyId);
  if (query.status === 'error') return <ErrorScreen title={t('families.title')} query={query} />;

  const family = query.data;
  const members = formatter.sortByName(family.members, ({ name }) => name);
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen title={family.name} subtitle={t('families.title')} actions={<FamilyMenu family={family} />}>
      <BalanceCard label={t('families.balance')} account={family}>
        <Button
          variant="filled"
          label={t('students.account.recordPayment')}
          onPress={() => setSheet('payment')}
        />
        <Button label={t('students.account.shareStatement')} onPress={() => setSheet('statement')} />
      </BalanceCard>
      <RowGroup>
        <Row
          title={t('packages.sale.sessionsLeft')}
          leading={<IconTile icon="ticket-outline" tone="success" />}
          trailing={<Text variant="heading">{formatter.formatNumber(family.remainingSessionCount)}</Text>}
        />
      </RowGroup>
      <Section
        title={t('families.members')}
        action={{ label: t('families.link'), onPress: () => setSheet('sibling') }}
      >
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowGroup>
      </Section>
      {sheet === 'payment' && <FamilyPaymentSheet family={family} onClose={closeSheet} />}
      {sheet === 'statement' && (
        <StatementSheet studentIds={members.map(({ id }) => id)} name={family.name} onClose={closeSheet} />
      )}
      {sheet === 'sibling' && members[0] && <SiblingSheet studentId={members[0].id} onClose={closeSheet} />}
    </Screen>
  );
}
