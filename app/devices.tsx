import { DeviceList } from '@/components/devices/device-list';
import { LinkSheet } from '@/components/devices/link-sheet';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useAddDevice, useDevices } from '@/hooks/use-devices';

export default function DevicesScreen() {
  const query = useDevices();
  const add = useAddDevice();
  function closeLink() {
    add.reset();
    void query.refetch();
  }
  return (
    <Screen
      title="Devices"
      footer={
        <Button
          label="Add a device"
          icon="add"
          variant="filled"
          busy={add.isPending}
          onPress={() => add.mutate()}
        />
      }
    >
      <QueryView query={query}>{({ devices }) => <DeviceList devices={devices} />}</QueryView>
      {add.data && (
        <LinkSheet
          title="Add a device"
          purpose="Scan or open this on your other device. It opens your account, so give it to nobody."
          link={add.data}
          onClose={closeLink}
        />
      )}
    </Screen>
  );
}
