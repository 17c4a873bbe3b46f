import { CatalogSection } from '@/components/catalog/catalog-section';
import { HostingSections } from '@/components/hosting/hosting-sections';
import { OwnerScreen } from '@/components/hosting/owner-screen';

export default function ServerScreen() {
  return (
    <OwnerScreen title="Server">
      <CatalogSection />
      <HostingSections />
    </OwnerScreen>
  );
}
