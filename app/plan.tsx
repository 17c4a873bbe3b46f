import { PlanActions } from '@/components/plan/plan-actions';
import { PlanSummary } from '@/components/plan/plan-summary';
import { ProBenefits } from '@/components/plan/pro-benefits';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useStore } from '@/hooks/use-plan';

export default function PlanScreen() {
  const query = useStore();
  return (
    <Screen title="Plan">
      <PlanSummary bare />
      <ProBenefits />
      <QueryView query={query}>{(store) => <PlanActions store={store} />}</QueryView>
    </Screen>
  );
}
