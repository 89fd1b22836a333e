import { type ReactNode, useState } from 'react';

import { JoinClassSheet } from '../../../components/JoinClassSheet';
import { EmptySection, RowGroup, Section } from '../../../components/ui';
import type { ClassDetail } from '../../../db/classes/getClassDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { MemberRow } from './MemberRow';

export function RosterSection({ detail }: { detail: ClassDetail }): ReactNode {
  const { t, formatter } = useLocalization();
  const [isAdding, setIsAdding] = useState(false);
  const members = formatter.sortByName(detail.members, ({ name }) => name);
  return (
    <Section
      title={t('common.fields.students')}
      action={
        detail.isArchived ? undefined : { label: t('classes.roster.add'), onPress: () => setIsAdding(true) }
      }
    >
      {members.length === 0 ? (
        <EmptySection icon="people-outline" hint={t('classes.roster.empty')} />
      ) : (
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.enrollmentId} classRecord={detail} member={member} />
          ))}
        </RowGroup>
      )}
      {isAdding && <JoinClassSheet classRecord={detail} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
