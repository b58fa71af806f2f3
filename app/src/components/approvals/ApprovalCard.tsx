import type { ReactElement } from 'react';
import type { Approval } from '@school-hr/core/contract/approvals';
import { formatRecent } from '@school-hr/core/rules/recent';
import { useProfile } from '../../store/profile';
import { RADIUS, SPACE, themed, usePalette } from '../../theme';
import Icon from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import { askLook, describeDates } from './wording';

export default function ApprovalCard({
  approval,
  onPress,
}: {
  approval: Approval;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const { today } = useProfile();
  const { label, icon, tone } = askLook(approval);
  return (
    <Tappable style={styles.card} onPress={onPress}>
      <Row style={[styles.part, { backgroundColor: usePalette()[tone].tint }]}>
        <IconDisc icon={icon} tone={tone} />
        <Stack gap="none" grow>
          <Text kind="cardTitle" numberOfLines={2}>
            {approval.employeeName}
          </Text>
          <Text kind="label" tone={tone} numberOfLines={1}>
            {label}
          </Text>
        </Stack>
        <Text kind="caption" tone="quiet">
          {formatRecent(approval.askedOn, today)}
        </Text>
      </Row>
      <Row style={styles.part}>
        <Stack gap="xs" grow>
          <Text kind="row">{describeDates(approval)}</Text>
          <Text tone="quiet" numberOfLines={2}>
            {approval.reason}
          </Text>
        </Stack>
        <Icon name="chevron-forward" tone="quiet" size={16} />
      </Row>
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  part: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
