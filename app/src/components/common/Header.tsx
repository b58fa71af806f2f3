import type { ReactElement, ReactNode } from 'react';
import { goBack } from '../../navigation/go';
import { useProfile } from '../../store/profile';
import { SPACE, TARGET, themed, useIsWide } from '../../theme';
import Bell from '../notifications/Bell';
import AccountMenu from '../shared/AccountMenu';
import IconButton from './IconButton';
import Logo from './Logo';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

interface Props {
  title: string;
  actions?: ReactNode;
  isTab: boolean;
}

export default function Header({ title, actions, isTab }: Props): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { institution } = useProfile();
  const isBranded = isTab && !isWide;
  const hasAccount = isTab || isWide;
  return (
    <Row style={styles.bar}>
      {isBranded && <Logo />}
      {!isTab && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <Stack gap="none" grow>
        <Text
          kind="screenTitle"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          align={hasAccount ? undefined : 'center'}
        >
          {title}
        </Text>
        {isBranded && (
          <Text kind="caption" tone="quiet" numberOfLines={1}>
            {institution.name}
          </Text>
        )}
      </Stack>
      <Row gap="none" style={styles.actions}>
        {actions}
        {hasAccount && <Bell />}
        {hasAccount && <AccountMenu />}
      </Row>
    </Row>
  );
}

const useStyles = themed(palette => ({
  bar: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  actions: { minWidth: TARGET, minHeight: TARGET },
}));
