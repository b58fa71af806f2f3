import type { ReactElement } from 'react';
import type { Device } from '@school-hr/core/contract/devices';
import { formatDate } from '@school-hr/core/rules/format';
import { ask } from '../../platform/dialog';
import { endDevice, endOtherDevices, useDevices } from '../../services/devices';
import Badge from '../common/Badge';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Section from '../common/Section';

async function confirmEnding(which: string, end: () => Promise<unknown>): Promise<void> {
  const message =
    'Signing in there again takes a code or a passkey. If a device is lost, remove its passkey too.';
  if (await ask({ title: `Sign out ${which}?`, message, action: 'Sign out', destructive: true })) {
    await end();
  }
}

function DeviceRow({ device }: { device: Device }): ReactElement {
  const { id, name, signedInOn, lastUsedOn } = device;
  const end = (): Promise<void> => confirmEnding(name, () => endDevice({ id }));
  return (
    <ListRow
      title={name}
      details={[
        `Signed in ${formatDate(signedInOn)}`,
        lastUsedOn > signedInOn && `Used ${formatDate(lastUsedOn)}`,
      ]}
      leading={<IconDisc icon={device.isPhone ? 'phone-portrait-outline' : 'laptop-outline'} />}
      trailing={
        device.current ? (
          <Badge label="This device" tone="emerald" />
        ) : (
          <IconButton icon="log-out-outline" label={`Sign out ${name}`} onPress={end} />
        )
      }
    />
  );
}

export default function DeviceList(): ReactElement {
  const list = useDevices({});
  return (
    <Section title="Where you are signed in">
      <Loaded query={list}>
        {devices => devices.map(device => <DeviceRow key={device.id} device={device} />)}
      </Loaded>
      {list.hasMore && <Button label="Show more" look="link" onPress={list.loadMore} />}
      {list.data?.some(device => !device.current) && (
        <Button
          label="Sign out everywhere else"
          look="tinted"
          tone="red"
          onPress={() => confirmEnding('everywhere else', () => endOtherDevices({}))}
        />
      )}
    </Section>
  );
}
