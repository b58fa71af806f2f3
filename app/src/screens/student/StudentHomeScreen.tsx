import type { ReactElement } from 'react';
import { monthOf } from '@school-hr/core/rules/dates';
import { formatDate, formatDay } from '@school-hr/core/rules/format';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { markLook } from '../../components/students/markLook';
import TallyCard from '../../components/students/TallyCard';
import { go } from '../../navigation/go';
import { useNotices } from '../../services/notices';
import { useStudentMonth } from '../../services/students';
import { useProfile } from '../../store/profile';

export default function StudentHomeScreen(): ReactElement {
  const { today } = useProfile();
  const notices = useNotices({ limit: 3 }).data ?? [];
  return (
    <Screen title="Home">
      <Loaded query={useStudentMonth({ month: monthOf(today) })}>
        {({ student, days, overall }) => {
          const mark = days.find(({ date }) => date === today);
          return (
            <>
              <Card
                title={formatDay(today)}
                aside={
                  mark ? (
                    <Badge {...markLook(mark.present)} />
                  ) : (
                    <Badge label="Not marked" tone="grey" />
                  )
                }
              >
                <Text tone="quiet">{`${student.className} · Roll ${student.rollNo} · ${student.branchName}`}</Text>
              </Card>
              <TallyCard
                title="Your attendance"
                tally={overall}
                onPress={() => go('StudentAttendance', {})}
              />
            </>
          );
        }}
      </Loaded>
      {notices.length > 0 && (
        <Section title="Latest notices">
          {notices.map(({ id, title, postedOn, authorName }) => (
            <ListRow
              key={id}
              title={title}
              details={[formatDate(postedOn), authorName]}
              leading={<IconDisc icon="megaphone-outline" />}
              onPress={() => go('Notices', { id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
