import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { DAILY_MESSAGES } from '@/model/assistant/assistant.model';

export function ProBenefits() {
  return (
    <Group rows title="What Pro adds" footnote="Everything else is the same on both plans.">
      <Row
        icon="check-circle"
        label={`${DAILY_MESSAGES.pro} messages a day`}
        detail={`To the assistant, up from ${DAILY_MESSAGES.free}`}
      />
      <Row icon="check-circle" label="No ads" />
    </Group>
  );
}
