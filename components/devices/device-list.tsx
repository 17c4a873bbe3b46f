import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { useEndDevice } from '@/hooks/use-devices';
import { SESSION_IDLE_DAYS, type Device } from '@/model/auth/device.model';
import { describeDate, deviceDay } from '@/model/time/date-label.util';

function DeviceRow({ device: { id, name, lastUsedAt, isThis } }: { device: Device }) {
  const end = useEndDevice();
  const label = name ?? 'Unnamed device';
  async function askToEnd() {
    const question = {
      title: `Sign out ${label}?`,
      message: 'It will have to sign in again to open your account.',
      action: 'Sign out',
    };
    if (await confirm(question)) end.mutate(id);
  }
  return (
    <Row
      icon="devices"
      label={label}
      detail={isThis ? 'This device' : `Last used ${describeDate(deviceDay(lastUsedAt))}`}
      trailing={
        !isThis && (
          <IconButton
            icon="logout"
            variant="danger"
            label={`Sign out ${label}`}
            disabled={end.isPending}
            onPress={askToEnd}
          />
        )
      }
    />
  );
}

export function DeviceList({ devices }: { devices: Device[] }) {
  return (
    <Group rows footnote={`A device that goes unused for ${SESSION_IDLE_DAYS} days is signed out.`}>
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
    </Group>
  );
}
