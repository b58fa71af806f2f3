import type { ReactElement } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Fact from '../../components/common/Fact';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import { confirmSignOut } from '../../components/shared/confirmSignOut';
import Identity from '../../components/shared/Identity';
import MenuCard from '../../components/shared/MenuCard';
import { go } from '../../navigation/go';
import { menuFor } from '../../navigation/tabs';
import { store, useStored } from '../../store';
import { useProfile } from '../../store/profile';
import { preferred } from '../../store/slices/preferences';

const THEMES = [
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
] as const;

export default function MoreScreen(): ReactElement {
  const profile = useProfile();
  const chosenTheme = useStored(state => state.preferences.theme);
  return (
    <Screen title="More">
      <Card>
        <Identity name={profile.name} role={profile.role} />
        <Fact label="E-mail" value={profile.email} />
        <Fact label="Institution" value={profile.institution.name} />
        <Fact label="Branch" value={profile.branchName} />
      </Card>
      {menuFor(profile).map(({ title, lines }) => (
        <Section key={title} title={title}>
          <MenuCard lines={lines} onOpen={go} />
        </Section>
      ))}
      <Section title="Theme">
        <Pills
          label="Theme"
          layout="equal"
          options={THEMES}
          value={chosenTheme}
          onChange={theme => store.dispatch(preferred({ theme }))}
        />
      </Section>
      <Button
        label="Sign out"
        icon="log-out-outline"
        look="tinted"
        tone="red"
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
